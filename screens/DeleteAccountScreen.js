import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../components/buttons/Button.js';
import { Card } from '../components/cards/Card.js';
import { ListRow, RowGroup } from '../components/cards/ListRow.js';
import { ErrorNotice, Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { FormField } from '../components/inputs/FormField.js';
import { PasswordField } from '../components/inputs/PasswordField.js';
import { Dialog } from '../components/modals/Dialog.js';
import { useSession } from '../contexts/SessionContext.js';
import { useAccountDeletion } from '../hooks/useAccountDeletion.js';
import { useTranslation } from '../hooks/useTranslation.js';

const WRONG_PASSWORD_CODES = ['auth/wrong-password', 'auth/invalid-credential'];
const CONSEQUENCES = {
  data: { icon: 'trash-outline', tone: 'danger' },
  purchases: { icon: 'card-outline', tone: 'warning' },
  prices: { icon: 'people-outline' },
};

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { account } = useSession();
  const deletion = useAccountDeletion();
  const form = useForm({ defaultValues: { password: '' } });
  const [isConfirming, setIsConfirming] = useState(false);
  const isPasswordWrong = deletion.needsPassword && WRONG_PASSWORD_CODES.includes(deletion.error?.code);
  const requestConfirmation = form.handleSubmit(() => setIsConfirming(true));

  // The dialog stays open meanwhile: iOS cannot present Google's chooser from a closing modal.
  async function deleteAccount() {
    await deletion.run(form.getValues());
    setIsConfirming(false);
  }

  const footer = (
    <>
      <ErrorNotice error={isPasswordWrong ? null : deletion.error} />
      <Button
        variant="danger"
        label={t('account.deletion.submit')}
        isLoading={deletion.isPending}
        onPress={requestConfirmation}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('account.routes.DeleteAccount')} />} footer={footer}>
      <Card>
        <RowGroup>
          {Object.entries(CONSEQUENCES).map(([name, rowProps]) => (
            <ListRow
              key={name}
              title={t(`account.deletion.${name}.title`)}
              subtitle={t(`account.deletion.${name}.detail`)}
              {...rowProps}
            />
          ))}
        </RowGroup>
        {deletion.needsPassword ? (
          <FormField
            component={PasswordField}
            control={form.control}
            name="password"
            rules={{ required: t('auth.passwordRequired') }}
            hint={t('account.deletion.passwordHint')}
            onSubmitEditing={requestConfirmation}
            testID="password-input"
            {...(isPasswordWrong && { error: t('account.deletion.wrongPassword') })}
          />
        ) : (
          <Notice icon="logo-google" message={t('account.deletion.googleHint')} />
        )}
      </Card>
      {isConfirming ? (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage', { email: account.email })}
          actions={[
            {
              variant: 'danger',
              label: t('account.deletion.confirm'),
              isLoading: deletion.isPending,
              onPress: deleteAccount,
            },
          ]}
          closeLabel={t(deletion.isPending ? 'common.close' : 'common.cancel')}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}
