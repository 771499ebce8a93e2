export default {
  unexpected: 'Something went wrong. Try again.',
  network: 'We could not reach the server. Check your connection and try again.',
  storage_locked: 'Sobrou is already open in another tab. Close that tab and try again.',
  auth_invalid_credential: 'Wrong e-mail or password.',
  auth_user_not_found: 'Wrong e-mail or password.',
  auth_wrong_password: 'Wrong e-mail or password.',
  auth_invalid_email: 'Check the e-mail, as in name@example.com.',
  auth_email_already_in_use: 'This e-mail already has an account. Sign in instead.',
  auth_weak_password: 'Choose a stronger password.',
  auth_too_many_requests: 'Too many attempts. Wait a few minutes.',
  auth_user_disabled: 'This account has been disabled.',
};
