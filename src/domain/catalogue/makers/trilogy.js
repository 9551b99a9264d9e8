export const TRILOGY = [
  {
    name: 'Dynamic Discs',
    spellings: 'DD',
    plastics: `
      Lucid, Fuzion, Prime, Classic, Classic Blend, Classic Soft, Lucid Air,
      Lucid-X, Lucid Ice, BioFuzion, Fuzion Orbit, Supreme, Moonshine, Fluid`,
    putter: `
      Judge* 2/4/0/1, EMAC Judge 2/4/0/1, Warden* 2/4/0/0.5, Deputy 3/4/-1.5/0,
      Marshal 3/4/0/1, Guard 2/5/0/0.5, Slammer 3/2/0/3,
      Sockibomb Slammer 3/1/0.5/4, Culprit 4/2/0/3.5, Jury 2/4/0/2`,
    midrange: `
      EMAC Truth* 5/5/0/2, Truth* 5/5/-1/1, Verdict* 5/4/0/3.5,
      Justice* 5/1/0.5/4, Bounty 4/5/-1.5/0.5, Evidence 5/5/-1/0,
      Patrol 5/5/-3/1, Suspect 4/3/0/3, Warrant 5/5/-2/0`,
    fairway: `
      Escape* 9/5/-1/2, Felon* 9/3/0.5/4, Maverick* 7/4/-1.5/2,
      Getaway 9/5/-0.5/3, Evader 7/4/0/2.5, Vandal 9/5/-1.5/2,
      Breakout 8/5/-1/1.5, Convict 9/4/-0.5/3, Thief 8/5/-1.5/2,
      Witness 8/6/-3/1`,
    distance: `
      Trespass* 12/5/-0.5/3, Raider* 13/5/-0.5/3, Sheriff 13/5/-1/2,
      Captain 13/5/-2/2, Defender 13/5/0/3, Enforcer 12/4/0.5/4,
      Freedom 14/5/-3/3, Renegade 11/5/-1.5/2.5, Sergeant 11/4/0/2.5,
      Heist 12/5/-1.5/2, Treason 10/5/-3/1`,
  },
  {
    name: 'Latitude 64',
    spellings: 'Lat 64, Latitude, L64',
    plastics: `
      Opto, Gold, Royal Grand, Zero Medium, Zero Hard, Zero Soft, Royal Sense,
      Retro, Opto Air, Opto-X, Opto Ice, BioGold, Frost, Moonshine`,
    putter: `
      Pure* 3/3/-1/1, Dagger 2/5/0/1, Keystone 2/5/-1/1, Mercy 2/4/0/1,
      Ruby 3/5/-3/1, Faith 2/3/0/1, Hope 2/3/0/1, Spike 4/3/-1/1,
      Caltrop 2/2/0/2, Macana 2/5/0/1, Peak 3/3/0/1`,
    midrange: `
      Fuse* 5/6/-1/0, Compass* 5/5/0/1, Claymore 5/5/-1/1, Anchor 5/4/0/3,
      Pain 4/4/0/3, Mace 5/5/0/2`,
    fairway: `
      River* 7/7/-1/1, Diamond* 8/6/-3/1, Saint* 9/7/-1/2, Explorer* 7/5/0/2,
      Maul 7/7/-2/1, Jade 9/6/-2/1, Saint Pro 8/5/-0.5/2, Pioneer 9/3/0/4,
      Glory 7/5/0/3, Brave 7/6/-1/2, Fury 9/6/-2/2, Culverin 9/5/-0.5/3,
      Falchion 8/5/-1/2, XXX 7/3/0/4, Bryce 9/6/-2/2, Vision 8/6/-1/2`,
    distance: `
      Grace* 11/6/-1/2, Ballista Pro* 14/4/0/3, Ballista 14/5/-1/3,
      Rive 13/5/0/3.5, Sapphire 10/6/-2/1.5, Bolt 13/6/-2/3, Flow 11/6/-0.5/2,
      Halo 13/5/-0.5/3, Havoc 13/5/-1/3, Knight 14/4/-1.5/3, Raketen 15/4/-2/3,
      Musket 10/5/-0.5/2, Recoil 12/4/0/3, Scythe 12/3/0/4,
      Gladiator 13/5/0/3.5, Cutlass 13/5/0/3.5, Villain 12/4/0/4`,
  },
  {
    name: 'Westside',
    plastics: `
      VIP, Tournament, BT Hard, BT Medium, BT Soft, Origio, VIP Air, VIP-X,
      VIP Ice, Elasto, Moonshine`,
    putter: `
      Harp* 4/3/0/3, Maiden 3/4/0/1, Shield 3/3/0/1, Crown 3/4/0/1,
      Swan 2 3/3/-1/0`,
    midrange: `
      Warship 5/6/0/1, Tursas 5/5/-2/1, Gatekeeper 4/5/0/2, Pine 5/4/0/2,
      Anvil 4/2/0/4, Bard 5/4/0/3, Sling 5/5/0/1`,
    fairway: `
      Underworld* 7/6/-3/1, Hatchet 9/6/-2/1, Stag 8/6/-1/2, Longbowman 9/4/0/3,
      Bear 8/6/-0.5/2.5, Ahti 9/3/0/4, Seer 7/5/-2/1`,
    distance: `
      Sword* 12/5/-0.5/2, King 14/5/-1.5/3, Queen 14/5/-3/2, Destiny 14/6/-2/3,
      Boatman 11/5/0/2, Northman 10/5/-1/2, Sampo 10/4/-1/2,
      Sorcerer 13/5/-0.5/3, Adder 13/5/0/4, War Horse 13/4/0/4,
      Tide 12/6/-0.5/3, Prince 13/5/0/3, Fortress 10/4/0/3`,
  },
];
