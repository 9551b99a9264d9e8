export const MVP_MADE = [
  {
    name: 'MVP',
    family: 'MVP',
    plastics: `
      Neutron, Proton, Plasma, Fission, Electron, Eclipse, Cosmic Neutron,
      R2 Neutron, Electron Soft, Electron Firm`,
    putter: `
      Glitch* 1/7/0/0, Watt* 2/5/-0.5/0.5, Nomad 2/4/0/1, Ion 2.5/3/0/1.5,
      Spin 2.5/4/-2/0, Particle 3/3/0/2.5`,
    midrange: `
      Reactor* 5/5/-0.5/1.5, Uplink* 5/5/-3/0.5, Deflector 5/3.5/0/4,
      Matrix 5/4/-1/2, Axis 5/5/-1/1, Tangent 4/4/-0.5/0.5, Tensor 4/4/0/2.5,
      Vector 5/4/0/2, Vertex 4/4/-2/0.5`,
    fairway: `
      Volt* 8/5/-0.5/2, Tesla* 9/5/-1/2, Servo 6.5/5/-1/2, Relay 6/5/-2/1,
      Resistor 6.5/4/0/3.5, Signal 6/5/-3/1, Amp 8/5/-1.5/1, Shock 8/5/0/2.5,
      Terra 8/5/0/3, Inertia 9/5/-2/2, Impulse 9/5/-3/1, Motion 9/3.5/0/4`,
    distance: `
      Wave* 11/5/-2/2, Trail* 10/5/-1/1, Photon 11/5/-1/2.5, Octane 13/5/-1/2,
      Catalyst 13/5.5/-2/2, Dimension 14.5/5/0/3, Energy 13/4/0/4,
      Nitro 13/4/-0.5/3, Orbital 11/5/-4.5/1, Phase 11/3.5/0/4,
      Relativity 14.5/5.5/-3/1.5, Teleport 14.5/5/-1.5/2.5, Zenith 11/5/-0.5/2`,
  },
  {
    name: 'Axiom',
    family: 'MVP',
    plastics: `
      Neutron, Proton, Plasma, Fission, Electron, Eclipse, Prism Proton,
      Prism Neutron, Prism Plasma, Cosmic Neutron, Electron Soft, Electron Firm`,
    putter: `
      Envy* 3/3/0/2, Proxy* 3/3/-1/0.5, Pixel* 2/4/0/0.5, Tempo* 4/4/0/2.5,
      Pitch 1/7/-0.5/0`,
    midrange: `
      Hex* 5/5/-1/1, Paradox 5/4/-4/0, Pyro 5/4/0/2.5, Alias 4/4/-1/1,
      Theory 4/4/-1.5/1, Balance 5/5/0/2`,
    fairway: `
      Crave* 6.5/5/-1/1, Insanity* 9/5/-2/1.5, Rhythm 7/5/-2/1,
      Fireball 9/3.5/0/3.5, Virus 9/5/-3.5/1, Wrath 9/4.5/-0.5/2`,
    distance: `
      Time-Lapse* 12/5/-1/3, Defy 11/5/-1/3, Delirium 14.5/5/-0.5/3,
      Excite 14.5/5.5/-2/2, Mayhem 13/5/-1.5/2, Panic 13/4/-0.5/3,
      Tantrum 14.5/5/-1.5/3, Tenacity 13/5/-2.5/2, Thrill 11/4/0/3.5,
      Vanish 11/5/-3/2`,
  },
  {
    name: 'Streamline',
    family: 'MVP',
    plastics: `
      Neutron, Proton, Plasma, Electron, Eclipse, Cosmic Neutron`,
    putter: `
      Stabilizer 3/3.5/0/3, Range 2/1/-0.5/0.5`,
    midrange: `
      Echo 5/5/-1.5/1, Runway 5/4/0/3.5`,
    fairway: `
      Drift 7/5/-2/1, Ascend 6/5/-3/0.5, Flare 9/4/0/3.5, Lift 9/5/-2/1.5`,
    distance: `
      Trace* 11/5/-1/2, Jet 11/5/-3/2`,
  },
];
