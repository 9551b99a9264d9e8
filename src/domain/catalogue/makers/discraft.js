export const DISCRAFT_MADE = [
  {
    name: 'Discraft',
    spellings: 'Disc Craft',
    plastics: `
      ESP, Z, Big Z, Jawbreaker, Putter Line, Titanium, X, Pro-D, Z Lite, Z Glo,
      CryZtal, ESP FLX, Z FLX, Rubber Blend`,
    putter: `
      Luna* 3/3/0/3, Zone* 4/3/0/3, Zone OS 4/2/1/5, Zone SS 4/4/-1/2,
      Zone GT 4/3/0/3, Roach* 2/4/0/1, Challenger* 2/3/0/2,
      Challenger OS 2/3/0/3, Challenger SS 2/3/-1/2, Fierce 3/4/-2/0,
      Banger GT 2/3/0/1, Focus 2/2/-1/2, Kratos 3/3/0/3, Magnet 2/3/-1/1,
      Putt'r 2/2/-1/1, Ringer 4/4/0/2, Ringer GT 4/4/0/3`,
    midrange: `
      Buzzz* 5/4/-1/1, Buzzz SS* 5/4/-2/1, Buzzz OS 5/4/0/3, Comet* 4/5/-2/1,
      Meteor* 5/5/-3/1, Malta 5/4/1/3, Wasp 5/3/0/2, Sol 4/5/-3/0,
      Archer 5/4/-4/1, Drone 5/3/1/4, Hawk 4/3/-2/2, Hornet 5/5/0/4,
      Stratus 5/4/-4/1, Zombee 6/4/-1/1`,
    fairway: `
      Undertaker* 9/5/-1/2, Heat* 9/6/-3/1, Raptor* 9/4/0/3, Athena* 7/5/0/2,
      Passion 8/5/-1/1, Cicada 7/6/-1/1, Stalker 7/5/-1/2, Sting 7/5/-2/1,
      Mantis 8/4/-2/2, Predator 9/4/1/4, Captain's Raptor 9/3/1/4,
      Glide 6/5/-3/2, Xpress 8/5/-3/1`,
    distance: `
      Zeus* 12/5/-1/3, Force* 12/5/0/3, Nuke* 13/5/-1/3, Hades* 12/6/-3/2,
      Anax* 10/6/0/3, Thrasher* 12/5/-3/2, Scorch* 11/6/-2/2,
      Avenger SS* 10/5/-3/1, Avenger 10/5/0/3, Vulture 10/5/0/2,
      Nuke OS 13/4/0/4, Nuke SS 13/5/-3/3, Crank 13/5/-2/2, Crank SS 13/5/-3/2,
      Drive 11/5/-1/2, Machete 11/4/0/4, Punisher 12/5/0/3, Surge 11/5/-1/3,
      Surge SS 11/5/-2/2, Venom 13/5/0/3, Pulse 11/4/0/3`,
  },
  {
    name: 'DGA',
    spellings: 'Disc Golf Association',
    plastics: `
      ProLine, SP Line, D-Line, Stone, Tour Series`,
    putter: `
      Steady 2/3/0/2, Steady BL 2/3/0/2, Breaker 3/3/0/3`,
    midrange: `
      Quake 5/3/0/3, Tremor 6/5/-4/1, Aftershock 5/4/0/2`,
    fairway: `
      Pipeline 8/5/0/2, Banzai 8/4/0/3`,
    distance: `
      Sail 11/5/-5/1, Hurricane 12/5/-1/3, Rogue 11/4/-1/1, Tempest 13/5/-3/2,
      Hypercane 13/4/0/4, Torrent 14/5/-1/2`,
  },
];
