export const AMERICAN_MAKERS = [
  {
    name: 'Prodigy',
    plastics: `
      400, 300, 500, 750, 200, 350G, 400G, Air, 300 Soft, BaseGrip, DuraFlex`,
    putter: `
      PA-2 3/3/0/2, PA-4 3/3/-1/1, PA-5 3/4/-2/0.5, PX-3 3/3/0/2,
      P Model S 3/5/0/2, P Model US 3/5/-1/1, P Model OS 3/4/0/3`,
    midrange: `
      M4* 5/5/-1/1, M1 5/4/0/3, M2 5/4/0/2, MX-1 5/3/0/4, Archive 5/5/0/2,
      M Model S 6/4/0/3, M Model US 4/5/-1/1`,
    fairway: `
      FX-2 9/4/0/3, Feedback 9/5/-1/3`,
    distance: `
      D1 12/5/0/4, D6 12/6/-3/2, H4 V2 10/5/-2/1, H5 10/5/-3/1, H7 10/5/-4/1,
      Falcor 13/6/-1/2.5, Reverb 13/5/0/3.5`,
  },
  {
    name: 'Gateway',
    plastics: `
      Soft, Super Soft, Super Stupid Soft, Firm, Diamond, Platinum, Suregrip,
      Eraser, Organic`,
    putter: `
      Wizard* 2/3/0/2, Warlock 2/3/0/1, Voodoo 2/3/0/0, Magic 2/3/-1/0,
      Chief 3/3/0/1, Devil Hawk 3/3/0/4, Houdini 3/3/0/3`,
    midrange: `
      Element 5/5/-1/1, Prophecy 5/5/0/2, Warrior 5/4/0/3, Demon 6/3/0/4`,
    fairway: `
      Blade 9/5/0/3, Spear 9/6/-2/1, Blaze 7/4/0/3, Karma 7/5/-1/2`,
    distance: `
      Spirit 12/4/0/4, Aura 12/6/-2/1`,
  },
  {
    name: 'Legacy',
    plastics: `
      Icon, Pinnacle, Excel, Protege, Gravity, Legend`,
    putter: `
      Clutch 2/3/0/1, Clozer 2/3/0/2, Sumo 4/2/0/4`,
    midrange: `
      Ghost 4/5/0/3, Badger 6/3/0/4, Recluse 5/3/0/4`,
    fairway: `
      Rival 7/5/0/2, Patriot 7/5/-2/1, Bandit 9/5/-2/1, Enemy 9/3/0/4,
      Phenom 8/5/-1/2, Mongoose 9/5/-3/1`,
    distance: `
      Outlaw 12/5/-1/3, Cannon 14/5/-3/3, Rampage 14/5/-1/4, Nemesis 10/6/-4/2`,
  },
  {
    name: 'Lone Star Disc',
    plastics: `
      Alpha, Bravo, Victor 1, Victor 2, Delta 1, Delta 2, Lima, Glow`,
    putter: `
      Armadillo 1/2/0/1, Jack Rabbit 3/3/0/3, Horny Toad 4/3/0/3,
      Copperhead 3/4/0/2, Bluebonnet 2/3/0/1`,
    midrange: `
      BB6 4/5/-2/1, Lone Wolf 5/5/-3/1`,
    fairway: `
      Mad Cat 9/5/0/2, Lariat 9/5/-1/1, Mockingbird 7/5/-2/1,
      Chupacabra 9/3/0/4, Dos X 8/4/-1/2, The Dome 8/6/-3/1, Frio 7/5/-1/1`,
    distance: `
      Curl 11/5/-1/2, Warbird 12/6/-1/3, Bayonet 13/5/-2/2, Tombstone 13/4/0/4,
      Nimitz 11/5/-1/3, Tumbleweed 10/6/-4/1, Seguin 13/5/0/3`,
  },
  {
    name: 'Mint Discs',
    plastics: `
      Apex, Sublime, Eternal, Royal, Nocturnal`,
    putter: `
      Bullet 2/4/0/1, Profit 2/3/0/2, UFO 2/3/0/1`,
    midrange: `
      Lobster 5/5/-3/1, Mustang 5/5/0/2, Bobcat 5/4/0/2.5`,
    fairway: `
      Alpha 8/4/0/2, Jackalope 8/5/-2/1, Grackle 7/5/-1/2, Phoenix 9/3/0/4,
      Diamondback 9/5/-2/2`,
    distance: `
      Freetail 10/5/-4/1, Longhorn 11/4/-1/2.5, Goat 12/4/-1/3`,
  },
  {
    name: 'Thought Space Athletics',
    spellings: 'TSA, Thought Space',
    plastics: `
      Aura, Ethos, Ethereal, Nerve, Nebula Aura, Nebula Ethereal, Glow`,
    putter: `
      Muse 3/3/0/2, Praxis 3/3/0/1, Temple 4/3/0/3, Pneuma 2/3/0/0`,
    midrange: `
      Pathfinder* 5/5/0/1, Mana 5/5/-2/1, Crux 5/4/0/2`,
    fairway: `
      Mantra 9/6/-2/1, Votum 7/5/0/3, Omen 9/4/0/4, Nuance 7/5/-2/1,
      Coalesce 9/5/0/3`,
    distance: `
      Construct 10/6/-1/2, Animus 11/5/0/2, Synapse 12/5/-1.5/3,
      Requiem 12/5/-1/2, Expanse 11/5/-2/2`,
  },
  {
    name: 'EV-7',
    plastics: `
      OG Base, OG Soft, OG Medium, OG Firm`,
    putter: `
      Penrose 2/4/0/2, Phi 3/4/0/1, Möbius 2/4/-1/0`,
  },
];
