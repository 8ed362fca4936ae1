import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card, Icon, IconButton, Text, Touchable} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useDocumentFitQuery} from '../../queries/documents';
import {sizes, spacing, useTheme} from '../../theme';
import {ExportSheet} from './ExportSheet';
import {useDocumentExport} from './useDocumentExport';

export function DocumentCard({draft, kind, style}) {
  const {t} = useTranslation('documents');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {data: fit, isError} = useDocumentFitQuery(draft, kind);
  const {exportDocument, pendingFormat} = useDocumentExport(draft, kind);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isOverflowing = fit?.pageCount > 1;
  const status = fit ? t('pages', {count: fit.pageCount}) : t(isError ? 'card.open' : 'preparing');

  const openPreview = () =>
    navigation.navigate(ROUTES.DocumentPreview, {
      applicationId: draft.applicationId,
      draftId: draft.id,
      document: kind,
    });

  function handleAction(action) {
    if (action === 'review') {
      navigation.navigate(ROUTES.DraftReview, {draftId: draft.id});
    } else if (action === 'preview') {
      openPreview();
    } else {
      exportDocument(action);
    }
  }

  return (
    <Card padded={false} style={[styles.card, style]}>
      <Touchable
        aria-label={t('card.label', {action: t(`card.preview.${kind}`), status})}
        onPress={openPreview}
        style={styles.preview}>
        <Icon
          name={isOverflowing ? 'alert' : 'file-pdf-box'}
          size={26}
          color={isOverflowing ? 'warning' : 'accent'}
        />
        <View style={styles.texts}>
          <Text variant="label">{t(`names.${kind}`)}</Text>
          <Text variant="caption" color={isOverflowing ? 'warning' : 'textSecondary'}>
            {status}
          </Text>
        </View>
      </Touchable>
      {pendingFormat ? (
        <ActivityIndicator aria-label={t('preparing')} color={colors.accent} style={styles.busy} />
      ) : (
        <IconButton
          icon="export-variant"
          size={20}
          label={t(`export.title.${kind}`)}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ExportSheet
        visible={isSheetVisible}
        draft={draft}
        kind={kind}
        pageCount={fit?.pageCount}
        onClose={() => setIsSheetVisible(false)}
        onAction={handleAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  busy: {width: sizes.touchTarget},
});
