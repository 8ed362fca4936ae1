import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListCard, ListRow, Sheet, Text} from '../../components';
import {formatPartialDateRange} from '../../utils/partialDates';

/** `differences` are the values of an upload that were not applied over saved ones. */
export function DifferencesNotice({differences}) {
  const {t} = useTranslation('facts');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="file-compare"
          title={t('differences.title')}
          subtitle={t('differences.count', {count: differences.length})}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <Sheet
        visible={isSheetVisible}
        title={t('differences.sheetTitle')}
        footer={<Button label={t('done')} onPress={closeSheet} />}
        onClose={closeSheet}>
        <Text color="textSecondary">{t('differences.message')}</Text>
        <ListCard>
          {differences.map(({text, startDate, endDate}, index) => (
            <ListRow
              key={index}
              title={text}
              subtitle={formatPartialDateRange(startDate, endDate, Boolean(startDate && !endDate))}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
