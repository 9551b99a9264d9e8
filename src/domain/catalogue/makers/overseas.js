export const OVERSEAS_MAKERS = [
  {
    name: 'Discmania',
    plastics: `
      S-Line, C-Line, D-Line, P-Line, Neo, Exo Hard, Exo Soft, Lux, Vapor,
      Q-Line, Active, Active Premium, Horizon, Meta`,
    putter: `
      P2* 2/3/0/1, P1 2/3/0/0, P2x 2/3/0/1, P3x 3/2/0/3, Link* 2/3/0/1,
      Logic 3/3/0/1, Tactic* 4/2/0/3, Sensei 3/3/0/1, Shogun 2/4/0/2,
      Rainmaker 2/3/0/0.5`,
    midrange: `
      MD3* 5/5/0/1, MD1* 5/6/0/0, MD2 4/5/0/2, MD4 5/4/0/3, MD5 5/3/0/4,
      Origin* 5/5/-1/1, Method 5/5/0/3, Mutant 5/3/0/4, Maestro 4/3/0/2`,
    fairway: `
      FD* 7/6/-1/1, FD1 7/4/0/2, FD2 7/4/0/2, FD3* 9/4/0/3, Essence* 8/6/-2/1,
      Instinct* 7/5/0/2, Function 8/6/-4/1, Splice 9/3/0/4, CD1 9/5/-1/2,
      CD2 9/5/-1/2, Magician 6/4/0/2, Genius 7/5/-4/1, Rockstar 8/5/-2/1,
      Tilt 9/1/1/6`,
    distance: `
      DD3* 12/5/-1/3, PD* 10/4/0/3, PD2 12/4/0/4, Cloud Breaker* 12/5/-1/3,
      DD 11/6/-3/2, DD1 11/5/-1/2, DD2 12/5/-1/2, DDx 12/6/-1/2, TD 10/5/-2/1,
      Enigma 12/5/-1/2, Paradigm 12/6/-1.5/2, Astronaut 12/6/-4/1,
      Mentor 11/5/-2/2, Majesty 13/5/-2/2, CD3 11/5/-1/2, PDx 11/4/0/3`,
  },
  {
    name: 'Kastaplast',
    plastics: `
      K1, K1 Soft, K1 Glow, K1 Hard, K3, K3 Hard, K3 Glow, K4`,
    putter: `
      Berg* 1/1/0/2, Berg X 1/1/1/2, Reko* 3/3/0/1, Reko X 3/3/0/2,
      Järn 4.5/3/0/3`,
    midrange: `
      Kaxe* 6/4/0/3, Kaxe Z 6/5/0/2, Göte 4/5/0/1, Svea 5/6/-1/0, Stig 6/5/-2/1`,
    fairway: `
      Falk* 9/6/-2/1, Lots* 9/5/-1/2, Stål 9/4/0/3, Idog 7/5/-0.5/2`,
    distance: `
      Grym 13/5/-2/2, Grym X 12/5/-1/3, Guld 13/5/-0.5/3, Rask 14/3/0/4,
      Vass 12/5/-1.5/2, Älva 11/6/-2/2`,
  },
  {
    name: 'Clash Discs',
    plastics: `
      Steady, Hardy, Softy, Sunny, Tone`,
    putter: `
      Popcorn 3/3/0/1, Mint 4/3/0/3, Butter 2/3/0/1, Candy 3/3/-1/1,
      Fudge 2/3/0/2`,
    midrange: `
      Berry 5/5/-1/1, Mango 5/4/0/4, Peach 4/5/-2/1, Cherry 5/5/-2/1`,
    fairway: `
      Cookie 7/5/0/2, Soda 7/5/-2/2, Ginger 9/4/0/2, Lotus 8/5/-1/2,
      Cinnamon 9/5/-1.5/2`,
    distance: `
      Salt 12/5/-1/3, Pepper 11/5/0/4, Wild Honey 12/5/-2/2`,
  },
  {
    name: 'RPM Discs',
    plastics: `
      Atomic, Cosmic, Magma, Strata, Platinum`,
    midrange: `
      Kotuku 5/5/0/2`,
    fairway: `
      Huia 7/5/0/2`,
    distance: `
      Kotare 12/5/0/3, Kahu 13/5/-1/2, Tara Iti 10/5/0/2`,
  },
  {
    name: 'Løft Discs',
    plastics: `
      Alpha-Solid, Beta-Solid, Gamma-Solid`,
    putter: `
      Hydrogen 1/2/0/0`,
    midrange: `
      Silicon 5/4/0/3`,
    fairway: `
      Xenon 9/3/0/4`,
  },
];
