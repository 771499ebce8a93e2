import { useIsFocused } from '@react-navigation/native';
import { findPortalByAccessKey } from '@sobrou/domain/nfce/portals';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../components/buttons/Button.js';
import { Notice } from '../components/common/Notice.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { PortalBrowser } from '../components/receipts/PortalBrowser.js';
import { TotalOnlyButton } from '../components/receipts/TotalOnlyButton.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { usePageSubmission } from '../hooks/usePageSubmission.js';
import { createStyleHook } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { scanQuery } from '../services/repositories/scanQueries.js';

/** The device fetch. It opens over ReceiptPreview and returns there once the portal has answered. */
export default function ReceiptPortalScreen({ navigation, route }) {
  const { accessKey } = route.params;
  const styles = useStyles();
  const { t, describeError } = useTranslation();
  const query = useLiveQuery(scanQuery, { accessKey });
  const { isAnswered, isPending, error, submitPage, resubmitPage } = usePageSubmission(accessKey);
  const pending = query.data?.pending;
  const isFinished = isAnswered || pending === null || pending?.status === 'ready';
  const shouldClose = useIsFocused() && isFinished;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    <Screen
      header={
        <ScreenHeader title={t('receipts.portal.title', { uf: findPortalByAccessKey(accessKey).uf })} />
      }
      footer={pending ? <TotalOnlyButton pending={pending} /> : null}
      isScrollable={false}
      testID="receipt-portal"
    >
      <View style={styles.notice}>
        {error ? (
          <Notice tone="danger" message={describeError(error)}>
            <Button variant="neutral" icon="refresh" label={t('common.retry')} onPress={resubmitPage} />
          </Notice>
        ) : (
          <Notice
            icon={isPending ? 'hourglass' : undefined}
            message={t(isPending ? 'receipts.portal.reading' : 'receipts.portal.explanation')}
          />
        )}
      </View>
      <QueryBoundary query={query}>
        {() => (pending ? <PortalBrowser qrCode={parseQrCode(pending.rawUrl)} onPage={submitPage} /> : null)}
      </QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ notice: { padding: spacing.md } }));
