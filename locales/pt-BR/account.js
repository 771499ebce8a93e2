export default {
  continueWithGoogle: 'Continuar com o Google',
  editName: 'Editar nome',
  planBadge: 'Plano %{plan}',
  language: 'Idioma',
  sections: {
    finances: 'Finanças',
    shopping: 'Compras',
    account: 'Conta',
  },
  routes: {
    Reports: 'Relatórios',
    Investments: 'Investimentos e capital',
    Categories: 'Categorias',
    PurchaseHistory: 'Histórico de compras',
    ShoppingMap: 'Mapa de compras',
    Plans: 'Planos e leituras',
    Privacy: 'Privacidade',
    DataCredits: 'Fontes dos dados',
    DeleteAccount: 'Excluir conta',
  },
  signOut: {
    title: 'Sair da conta?',
    message: 'Os dados saem deste aparelho. O que já foi sincronizado volta quando você entrar de novo.',
    confirmLoss: 'Sair mesmo assim',
    editCount: {
      one: '%{count} alteração ainda não foi sincronizada e será perdida.',
      other: '%{count} alterações ainda não foram sincronizadas e serão perdidas.',
    },
    receiptCount: {
      one: '%{count} nota pendente será descartada.',
      other: '%{count} notas pendentes serão descartadas.',
    },
  },
  deletion: {
    data: {
      title: 'Seus dados são apagados',
      detail: 'Lançamentos, notas, sonhos, listas e investimentos.',
    },
    purchases: {
      title: 'Você perde plano e leituras',
      detail: 'Se você assina, cancele na loja de aplicativos para parar a cobrança.',
    },
    prices: {
      title: 'Os preços ficam',
      detail: 'Eles são anônimos e continuam ajudando a comunidade.',
    },
    wrongPassword: 'Senha incorreta.',
    passwordHint: 'Para confirmar que é você.',
    googleHint: 'O Google vai pedir para você confirmar a sua conta.',
    done: 'Sua conta foi excluída.',
    submit: 'Excluir minha conta',
    confirmTitle: 'Excluir a conta?',
    confirmMessage: 'A conta %{email} será apagada. Não dá para desfazer.',
    confirm: 'Excluir para sempre',
  },
  privacy: {
    shared: {
      title: 'O que uma nota compartilha',
      body: 'Ao confirmar uma nota, você compartilha a loja, o dia e o nome, a unidade e o preço de cada produto. É daí que vem a comparação de preços. Ninguém na comunidade vê quem comprou.',
    },
    notShared: {
      title: 'O que nunca é compartilhado',
      body: 'Seu nome, e-mail e CPF, as quantidades, o total, o horário da compra e a chave da nota.',
    },
    personal: {
      title: 'O que fica na sua conta',
      body: 'Lançamentos, notas, sonhos, listas e investimentos ficam neste aparelho e na sua conta, no Firebase, do Google. Outros usuários não têm acesso. O link do QR Code, que às vezes traz o CPF, fica guardado com a sua nota.',
    },
    portal: {
      title: 'O portal da Sefaz',
      body: 'Buscamos a nota no portal da Sefaz, a Secretaria da Fazenda do estado. Quando o portal abre no seu aparelho, a página é enviada ao nosso servidor, que lê a compra e descarta o resto.',
    },
    location: {
      title: 'Sua localização',
      body: 'Ela é enviada só para achar lojas por perto e não fica guardada no servidor. Se preferir, informe uma cidade ou um CEP.',
    },
    deletion: {
      title: 'Apagar seus dados',
      body: 'Em Mais, toque em Excluir conta para apagar todos os seus dados pessoais. Os preços anônimos continuam na comunidade.',
    },
  },
  credits: {
    introduction: 'Os preços vêm das notas escaneadas pela comunidade. Os lugares vêm destas fontes abertas.',
    license: 'Licença %{license}',
    publicData: 'Dados públicos',
    usages: {
      cities: 'Cidades',
      addresses: 'Endereços e CEPs',
      map: 'Mapa',
    },
  },
};
