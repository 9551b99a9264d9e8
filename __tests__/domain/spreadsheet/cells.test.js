import {
  afterImport,
  discsOf,
  planOf,
  remarksOf,
} from '../../support/spreadsheets';

const fileOf = (cells, mold = 'Wraith') =>
  [
    ['Mold', ...Object.keys(cells)],
    [mold, ...Object.values(cells)],
  ]
    .map(row => row.join('\t'))
    .join('\n');
const discOf = (...args) => discsOf(fileOf(...args))[0];

describe('flight', () => {
  it.each(['−0,5', '-.5', '- 0.50', '(0.5)', '0.5-', '-5E-01', '－０.５'])(
    'reads a turn of %s',
    Turn => expect(discOf({ Turn }).turn).toBe(-0.5),
  );

  it.each([
    '10/4/-0.5/2',
    '10 | 4 | −0,5 | 2',
    '10, 4, -0.5, 2',
    '10,4,-0.5,2',
    '10 4 -0,5 2',
    '(10-4--0.5-2)',
    '10/4/-0.5/2/1.6',
  ])('reads the numbers %s', Flight =>
    expect(discOf({ Flight })).toMatchObject({
      speed: 10,
      glide: 4,
      turn: -0.5,
      fade: 2,
    }),
  );

  it("fills in only the numbers that the file doesn't give", () => {
    expect(discOf({ Speed: 'n/a', Turn: '-2' })).toMatchObject({
      speed: 11,
      turn: -2,
    });
  });

  it.each([
    [3.5, 'putter'],
    [4, 'midrange'],
    [6.5, 'fairway'],
    [10, 'distance'],
  ])('types an unlisted driver of speed %d as %s', (speed, type) =>
    expect(
      discOf({ Type: 'Driver', Flight: `${speed}/4/0/2` }, 'Own'),
    ).toMatchObject({ type, notes: '' }),
  );

  it.each([
    ['Putt & Approach', 'putter'],
    ['Mid-range', 'midrange'],
    ['Control Driver', 'fairway'],
  ])('takes %s as the type', (Type, type) =>
    expect(discOf({ Type }).type).toBe(type),
  );

  it('does not take a nickname for a mold that flies differently', () => {
    expect(discsOf('Name,Flight\nBeast,2/3/0/1\nBeast,')).toMatchObject([
      { mold: null, type: 'putter' },
      { mold: 'Beast', type: 'distance' },
    ]);
  });

  it('asks once for each unknown mold, however it is spelled', () => {
    const text = 'Brand,Mold\nDD,Proto 9\nDynamic Discs,proto-9\nDD,Other';
    expect(planOf(text).unknownMolds.map(mold => mold.rows)).toEqual([
      [2, 3],
      [4],
    ]);
  });

  it.each([
    [{ Speed: 'fast' }, 'notANumber'],
    [{ Speed: '120' }, 'farOutOfRange'],
    [{ Turn: '3' }, 'farOutOfRange'],
    [{ Flight: '7/5/-2' }, 'notFourNumbers'],
    [{ Qty: '0' }, 'quantity'],
    [{ Color: 'Red\tstray' }, 'overflow'],
  ])('refuses a row with %j', (cells, code) =>
    expect(planOf(fileOf(cells))).toMatchObject({
      discs: [],
      refusals: [{ row: 2, code }],
    }),
  );
});

describe('other cells', () => {
  it.each([
    [{ Weight: '175 grams' }, { weightG: 175 }],
    [{ Weight: '175.2' }, { weightG: 175 }, 'weightRounded'],
    [{ Weight: '173-5' }, { weightG: 174 }, 'weightMidpoint'],
    [{ Weight: '90' }, { weightG: null, notes: 'Weight: 90' }, 'unreadable'],
    [{ Wear: '9' }, { wear: 9 }],
    [{ Condition: '9' }, { wear: 2 }],
    [{ Wear: '2,5' }, { wear: 3 }, 'wearRounded'],
    [{ Condition: 'Seasoned' }, { wear: 6 }, 'wearWord'],
    [{ Wear: '11' }, { wear: 1, notes: 'Wear: 11' }, 'wearMissing'],
    [
      { Turn: '-0.3' },
      { turn: -0.5, notes: 'Flight numbers: 11 / 5 / −0.3 / 3' },
      'numbersRounded',
    ],
    [
      { Name: '🥏'.repeat(41) },
      { name: `${'🥏'.repeat(39)}…`, notes: `Name: ${'🥏'.repeat(41)}` },
      'labelShortened',
    ],
    [
      { Notes: 'a'.repeat(1001) },
      { notes: `${'a'.repeat(999)}…` },
      'notesShortened',
    ],
    [{ Bag: 'Backup' }, { status: 'bag', bag: 'Backup' }],
    [{ Bag: 'Shelf' }, { status: 'shelf', notes: '' }],
    [{ 'In bag?': 'x' }, { bag: 'My bag' }],
    [{ 'In bag?': 'FALSE' }, { status: 'shelf' }],
    [
      { Status: 'Lost', Bag: 'Main' },
      { retiredReason: 'lost', notes: 'Bag: Main' },
      'notItsStatus',
    ],
    [{ Reason: 'Sold' }, { retiredReason: 'sold', retiredAt: null }],
    [
      { Status: 'Retired' },
      { status: 'shelf', notes: 'Status: Retired' },
      'retiredToShelf',
    ],
  ])('reads %j', (cells, fields, ...remarks) => {
    expect(discOf(cells)).toMatchObject(fields);
    expect(Object.keys(remarksOf(planOf(fileOf(cells))))).toEqual(
      expect.arrayContaining(remarks),
    );
  });

  it('retires for the reason that the player gives', () => {
    const [disc] = discsOf(fileOf({ Status: 'Retired' }), {
      retiredReason: 'broken',
    });
    expect(disc).toMatchObject({ retiredReason: 'broken', notes: '' });
  });

  it('makes as many discs as the quantity', () => {
    expect(discsOf(fileOf({ Qty: '3' }))).toHaveLength(3);
  });
});

describe('dates', () => {
  const lostOn = (...days) =>
    ['Mold;Status;Date lost', ...days.map(day => `Roc;Lost;${day}`)].join('\n');
  const days = (...args) => discsOf(...args).map(disc => disc.retiredAt);

  it.each([
    '2026-04-25',
    '2026-04-25T23:30:00Z',
    '2026/4/25',
    '20260425',
    '25.04.2026',
    '4/25/26 3:04 PM',
    '25-Apr-26',
    'Saturday, April 25th, 2026',
    '46137',
  ])('reads %s', day => expect(days(lostOn(day))).toEqual(['2026-04-25']));

  it('asks about 03/04/2026, unless another date settles it', () => {
    const text = lostOn('03/04/2026');
    expect(planOf(text).questions).toMatchObject([{ question: 'dateOrder' }]);
    expect(days(text)).toEqual(['2026-03-04']);
    expect(days(text, { dateOrder: 'dayFirst' })).toEqual(['2026-04-03']);

    const settled = lostOn('03/04/2026', '25/04/2026');
    expect(planOf(settled).questions).toEqual([]);
    expect(days(settled)).toEqual(['2026-04-03', '2026-04-25']);
  });

  it.each(['2026-09-02', '2026-02-30', 'last spring'])(
    'keeps %s in the notes and leaves the date unknown',
    day =>
      expect(discsOf(lostOn(day))).toMatchObject([
        { retiredAt: null, notes: `Date lost: ${day}` },
      ]),
  );
});

describe('a collection that already exists', () => {
  const data = afterImport('Mold,Bag\nRoc,Main\nRoc,Main');

  it('fills its bags and creates the others, replacing nothing', () => {
    const text = 'Mold,Bag,Status\nHex,MAIN\nZone,Woods\nLuna,woods\nFD,,Bag';
    const next = afterImport(text, {}, data);
    expect(next.discs.slice(0, 2)).toEqual(data.discs);
    expect(next.settings.activeBagId).toBe(data.settings.activeBagId);
    expect(discsOf(text, {}, data).map(disc => disc.bag)).toEqual([
      'Main',
      'Main',
      'Main',
      'Woods',
      'Woods',
      'Main',
    ]);
  });

  it('can skip as many discs as it already has', () => {
    const text = 'Mold\nRoc\nRoc\nRoc';
    expect(planOf(text, {}, data).discs).toHaveLength(3);
    expect(planOf(text, { alreadyOwned: 'skip' }, data)).toMatchObject({
      discs: [{ mold: 'Roc' }],
      questions: [{ question: 'alreadyOwned', rows: [2, 3] }],
    });
  });
});
