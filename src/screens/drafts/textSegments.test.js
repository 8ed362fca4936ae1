import {findDifferingRanges, splitIntoSegments} from './textSegments';

const listDifferingText = (text, otherText) =>
  findDifferingRanges(text, otherText).map(({start, end}) => text.slice(start, end));

test('joins adjacent new words into one range', () => {
  expect(listDifferingText('Cut average delivery time', 'Cut time')).toEqual(['average delivery']);
});

test('ignores a change of letter case', () => {
  expect(listDifferingText('Routes redesigned', 'routes redesigned')).toEqual([]);
});

test('splits overlapping ranges without losing text', () => {
  const segments = splitIntoSegments('Cut time 20% fast', {
    changedRanges: [{start: 4, end: 12}],
    flaggedRanges: [{start: 9, end: 12}],
  });

  expect(segments.map(({text, isChanged, isFlagged}) => [text, isChanged, isFlagged])).toEqual([
    ['Cut ', false, false],
    ['time ', true, false],
    ['20%', true, true],
    [' fast', false, false],
  ]);
});
