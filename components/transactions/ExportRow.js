import { ActivityIndicator } from 'react-native-paper';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../cards/ListRow.js';
import { ErrorNotice } from '../common/Notice.js';

/** A row that shares `tableName` (`transactions` or `receiptItems`) as a CSV file. */
export function ExportRow({ tableName }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const today = useToday();
  const action = useAsyncAction(async () => {
    // Required on use, which keeps the CSV and file libraries off the path that opens the list.
    const { buildCsv } = require('../../services/export/buildCsv.js');
    const { shareCsvFile } = require('../../services/export/shareCsvFile');
    const fileName = `${t(`transactions.export.${tableName}.fileName`)}-${today}.csv`;
    await shareCsvFile(fileName, await buildCsv(store, tableName, { t, today }));
  });
  return (
    <>
      <ListRow
        icon="share-outline"
        title={t(`transactions.export.${tableName}.action`)}
        subtitle={t('transactions.export.hint')}
        trailing={action.isPending ? <ActivityIndicator aria-label={t('common.loading')} size={20} /> : null}
        onPress={action.run}
      />
      <ErrorNotice error={action.error} />
    </>
  );
}
