import {diffWordsWithSpace} from 'diff';

/** Return the `{start, end}` ranges of `text` whose words `otherText` lacks. */
export function findDifferingRanges(text, otherText) {
  const ranges = [];
  let offset = 0;
  for (const part of diffWordsWithSpace(otherText, text, {ignoreCase: true})) {
    if (part.removed) {
      continue;
    }
    const start = offset + part.value.length - part.value.trimStart().length;
    const end = offset + part.value.trimEnd().length;
    const previous = ranges.at(-1);
    const isWord = part.added && /[^\s.,;:]/.test(part.value);
    if (isWord && previous && text.slice(previous.end, offset).trim() === '') {
      previous.end = end;
    } else if (isWord) {
      ranges.push({start, end});
    }
    offset += part.value.length;
  }
  return ranges;
}

/** Split `text` at every range boundary into `{start, text, isChanged, isFlagged}` segments. */
export function splitIntoSegments(text, {changedRanges, flaggedRanges}) {
  const offsets = [...changedRanges, ...flaggedRanges].flatMap(({start, end}) => [start, end]);
  const boundaries = [...new Set([0, ...offsets, text.length])].sort((a, b) => a - b);
  const isInside = (ranges, offset) =>
    ranges.some(({start, end}) => start <= offset && offset < end);
  return boundaries.slice(0, -1).map((start, index) => ({
    start,
    text: text.slice(start, boundaries[index + 1]),
    isChanged: isInside(changedRanges, start),
    isFlagged: isInside(flaggedRanges, start),
  }));
}
