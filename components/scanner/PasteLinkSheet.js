import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { useForm } from 'react-hook-form';
import { describeInvalidCode } from '../../hooks/useQrCodeIntake.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';
import { FormSheet } from '../modals/FormSheet.js';

/** `onSubmit` receives the valid result of `parseQrCode`. */
export function PasteLinkSheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { link: '' } });

  function validateLink(text) {
    const { valid, reason } = parseQrCode(text);
    if (valid) return true;
    if (reason === 'empty') return t('receipts.scanner.linkRequired');
    const { title, cause } = describeInvalidCode(t, reason);
    return cause ? `${title}\n${cause}` : title;
  }

  return (
    <FormSheet
      title={t('receipts.scanner.paste')}
      form={form}
      submitLabel={t('receipts.scanner.submitLink')}
      onSubmit={({ link }) => onSubmit(parseQrCode(link))}
      onClose={onClose}
    >
      <FormField
        component={TextField}
        control={form.control}
        name="link"
        rules={{ validate: validateLink }}
        label={t('receipts.scanner.linkLabel')}
        hint={t('receipts.scanner.linkHint')}
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        testID="receipt-link-input"
      />
    </FormSheet>
  );
}
