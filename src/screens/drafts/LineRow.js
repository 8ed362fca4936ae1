import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Touchable} from '../../components';
import {lineSelected} from '../../redux/draftReviewSlice';
import {radii, sizes, spacing, useTheme} from '../../theme';
import {LineStatusLabel} from './LineStatusLabel';
import {MarkedText} from './MarkedText';
import {getDisplayText, getLineStatus} from './reviewLines';

// Every sentence of a letter is new, so only the exceptions are marked.
const UNMARKED_LETTER_STATUSES = ['added', 'approved'];

export const LineRow = memo(function LineRowContent({line}) {
  const {t} = useTranslation('drafts');
  const {tones} = useTheme();
  const dispatch = useDispatch();
  const text = getDisplayText(line);
  const lineStatus = getLineStatus(line);
  const isUnmarked =
    line.section === 'letter' && UNMARKED_LETTER_STATUSES.includes(lineStatus?.name);
  const status = isUnmarked ? null : lineStatus;

  return (
    <Touchable
      aria-label={status ? `${t(`status.${status.name}`)}: ${text}` : text}
      onPress={() => dispatch(lineSelected(line.id))}
      style={[
        styles.row,
        status && [styles.markedRow, {backgroundColor: tones[status.tone].background}],
      ]}>
      <MarkedText
        text={text}
        comparedTo={status?.name === 'reworded' ? line.originalText : null}
        findings={line.needsCheck ? line.findings : []}
        color={line.finalText ? 'text' : 'textSecondary'}
        style={!line.finalText && styles.leftOut}
      />
      {status ? <LineStatusLabel status={status} /> : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.notice,
  },
  markedRow: {marginVertical: 3, paddingVertical: spacing.sm},
  leftOut: {textDecorationLine: 'line-through'},
});
