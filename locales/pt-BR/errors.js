export default {
  unexpected: 'Algo deu errado. Tente de novo.',
  network: 'Não conseguimos falar com o servidor. Confira sua conexão e tente de novo.',
  storage_locked: 'O Sobrou já está aberto em outra aba. Feche a outra aba e tente de novo.',
  auth_invalid_credential: 'E-mail ou senha incorretos.',
  auth_user_not_found: 'E-mail ou senha incorretos.',
  auth_wrong_password: 'E-mail ou senha incorretos.',
  auth_invalid_email: 'Confira o e-mail, como em nome@exemplo.com.',
  auth_email_already_in_use: 'Já existe uma conta com este e-mail. Entre com ela.',
  auth_weak_password: 'Escolha uma senha mais forte.',
  auth_too_many_requests: 'Muitas tentativas. Espere alguns minutos.',
  auth_user_disabled: 'Esta conta foi desativada.',
};
