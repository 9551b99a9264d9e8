export const INNOVA_MADE = [
  {
    name: 'Innova',
    spellings: 'Innova Champion',
    plastics: `
      Star, Champion, DX, GStar, Halo Star, Pro, KC Pro, R-Pro, XT, Nexus,
      Blizzard Champion, Glow Champion, Metal Flake, JK Pro, Yeti Pro,
      Echo Star, Starlite`,
    putter: `
      Aviar* 2/3/0/1, Aviar3 3/2/0/2, AviarX3 3/2/0/3, Aviar Driver 2/3/0/2,
      JK Aviar 2/3/0/2, KC Aviar 2/3/0/2, Yeti Aviar 2/3/0/1,
      Classic Aviar 2/3/0/0, Aero 3/6/0/0, Animal 2/1/0/1, Birdie 1/2/0/0,
      Bullfrog 3/1/0/1, Colt 3/4/-1/1, Dart 3/4/0/0, Firefly 2/3/0/1,
      Hydra 3/3/0/2, Invader 3/2/0/1, Mirage 3/4/-3/0, Nova 2/3/0/0,
      Pig* 4/1/0/3, Polecat 1/3/0/0, Rhyno 2/1/0/3, Sonic 1/2/-4/0,
      Stud 3/3/0/2, Wedge 3.5/3/-3/1, Whale 2/3/0/1, XD 3/4/-1/1, Toro 4/2/1/3,
      Alien 4/2/0/1`,
    midrange: `
      Roc* 4/4/0/3, Roc3* 5/4/0/3, RocX3 5/4/0/3.5, Mako3* 5/5/0/0,
      Mako 4/5/0/0, Atlas 5/4/0/1, Avatar 5/4/0/2, Caiman 5.5/2/0/4,
      Cobra 4/5/-2/2, Cro 5/3/0/2, Foxbat 5/6/-1/0, Gator 5/2/0/3,
      Gator3 5/2/0/3, Jay 5/4/0/1, Kite 5/6/-3/1, Lion 5/4/0/2, Manta 5/5/-2/1,
      Panther 5/4/-2/1, Rat 4/2/0/2, Rollo 5/6/-4/1, Shark* 4/4/0/2,
      Shark3 5/4/0/2, Skeeter 5/5/-1/1, Spider 5/3/0/1, Stingray 4/5/-3/1,
      VRoc 4/4/0/1, Wolf 4/3/-4/1, Wombat3 5/6/-1/0, Fox 5/6/-2/1`,
    fairway: `
      Teebird* 7/5/0/2, Teebird3* 8/4/0/2, Leopard* 6/5/-2/1,
      Leopard3* 7/5/-2/1, Firebird* 9/3/0/4, Thunderbird* 9/5/0/2,
      Roadrunner* 9/5/-4/1, Sidewinder* 9/5/-3/1, Valkyrie* 9/4/-2/2,
      Eagle* 7/4/-1/3, TL 7/5/-1/1, TL3 8/4/-1/1, Archangel 8/6/-4/1,
      Banshee 7/3/0/3, Cheetah 6/4/-2/2, Dragon 8/5/-2/2, Gazelle 6/4/0/2,
      Hawkeye 7/5/-1/1, IT 7/6/-2/1, Savant 9/5/-1/2, Viking 9/4/-1/2,
      Viper 6/4/1/5, Whippet 6/3/1/5`,
    distance: `
      Destroyer* 12/5/-1/3, Wraith* 11/5/-1/3, Boss* 13/5/-1/3,
      Shryke* 13/6/-2/2, Tern* 12/6/-3/2, Mamba* 11/6/-5/1, Beast* 10/5/-2/2,
      Katana 13/5/-3/3, Ape 13/5/0/4, Archon 11/5/-2/2, Charger 13/5/-1/2,
      Colossus 14/5/-1/3, Corvette 14/6/-1/2, Daedalus 13/6/-3/2,
      Dominator 13/5/-1/2, Firestorm 14/4/-1/3, Gorgon 10/6/-2/1,
      Groove 13/6/-2/2, Invictus 10/4/0/3, Juggernaut 12/4/1/4, Krait 11/5/-1/2,
      Max 11/3/0/5, Monarch 10/5/-4/1, Monster 10/3/0/5, Mystere 11/6/-2/2,
      Orc 10/4/-1/3, Racer 12/6/-1/2, Starfire 10/4/0/3, TeeDevil 12/5/-1/2,
      TeeRex 11/4/0/4, Vulcan 13/5/-4/2, Wahoo 12/6/-2/2, XCaliber 12/5/0/4`,
  },
  {
    name: 'Millennium',
    plastics: `
      Millennium, Sirius, Quantum, Delta-T, Lunar`,
    putter: `
      Omega 2/3/0/0`,
    midrange: `
      Sentinel MF 5/4/0/4, Taurus 4/4/0/4, Solstice 5/4/0/3`,
    fairway: `
      Polaris LS 6/4/-1/1, Orion LF 9/5/-1/2, Orion LS 9/4/-1/1, Draco 9/3/0/4,
      Aquarius 8/5/-3/2`,
    distance: `
      Scorpius 12/5/-1/3, Quasar 13/5/0/3, Falcon 13/5/-2/2`,
  },
  {
    name: 'Infinite Discs',
    plastics: `
      I-Blend, S-Blend, C-Blend, D-Blend, G-Blend, P-Blend, Halo S-Blend`,
    putter: `
      Alpaca 3/3/0/1, Tomb 3/4/0/1, Myth 2/3/0/2, Cohort 3.5/4/0/1,
      Raze 3/2/0/3, Ruin 3/3/0/3`,
    midrange: `
      Anubis 5/5/0/0, Chariot 5/5/0/1, Inca 5/5/0/3, Kon Tiki 4/5/-3/0,
      Ra 5/4/0/2.5`,
    fairway: `
      Sphinx 9/6/-3/1, Exodus 7/5/-0.5/2, Centurion 7/5/-1/1.5,
      Dynasty 9/5/-1/2, Scepter 9/4/0/4`,
    distance: `
      Emperor 12/5/-1/2.5, Pharaoh 13/6/-1/2, Aztec 10/5/-1/2, Maya 11/5/-3/1,
      Slab 12/3/0/4, Czar 11/5/-1/3`,
  },
];
