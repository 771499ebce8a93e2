export default {
  title: 'Planos e leituras',
  currentPlan: 'Plano atual',
  yourPlan: 'Seu plano',
  free: 'Grátis',
  renewsOn: 'Renova em %{date}',
  activeUntil: 'Ativo até %{date}',
  endedOn: 'Sua assinatura terminou em %{date}',
  planScans: 'Leituras restantes no mês',
  planScansHint: 'Voltam a %{allowance} no dia 1º e não acumulam',
  noPlanScansHint: 'Seu plano não inclui leituras',
  credits: 'Leituras avulsas',
  creditsHint: 'Nunca vencem',
  noScansLeft:
    'Você está sem leituras. Cada nota escaneada usa uma: escolha um plano ou pacote abaixo. Notas pendentes continuam guardadas.',
  unavailable: 'A compra de planos e leituras ainda não está disponível.',
  offline: 'Conecte-se à internet para comprar ou restaurar.',
  monthly: 'Assinatura mensal',
  monthlyPrice: '%{price} por mês',
  subscribeTo: 'Assinar o %{plan}',
  switchTo: 'Mudar para o %{plan}',
  benefits: {
    entries: 'Receitas, despesas e saldo',
    reports: 'Relatórios e investimentos',
    dreams: 'Sonhos para guardar dinheiro',
    allOfExplorer: 'Tudo do Explorador',
    allOfStrategist: 'Tudo do Estrategista',
    scans: '%{allowance} leituras de nota por mês',
    lists: 'Histórico e listas de compras',
    comparison: 'Comparação de preços e mapa',
  },
  downgrade: {
    title: 'Mudar para o %{plan}?',
    message:
      'Você passa a ter %{allowance} leituras por mês e fica sem a comparação de preços e o mapa. Suas listas e seu histórico continuam aqui.',
  },
  packs: {
    title: 'Pacotes de leituras',
    description: 'Valem em qualquer plano e só são usados depois das leituras do mês.',
    size: {
      one: '%{count} leitura',
      other: '%{count} leituras',
    },
    unitPrice: '%{unitPrice} cada',
    buy: 'Comprar %{pack} por %{price}',
    unavailable: 'Ainda não está à venda',
  },
  restore: 'Restaurar compras',
  terms:
    'A assinatura renova todo mês. Para voltar ao Explorador, cancele na loja de aplicativos: o plano vale até o fim do período pago e seus dados continuam aqui.',
  purchaseOutcomes: {
    granted: 'Compra confirmada.',
    already_granted: 'Compra confirmada.',
    cancelled: 'Compra cancelada. Nada foi cobrado.',
    store_error: 'A loja de aplicativos não concluiu a compra. Tente de novo.',
    unconfirmed:
      'A loja de aplicativos recebeu o pagamento, mas falta a nossa confirmação. Não compre de novo: concluímos a compra quando você reabrir o app.',
    rejected:
      'Não conseguimos validar esta compra. Se houve cobrança, peça o reembolso na loja de aplicativos.',
    used_by_other_account: 'Esta compra já foi usada em outra conta do Sobrou.',
  },
  restoreOutcomes: {
    granted: 'Compras restauradas.',
    already_granted: 'Suas compras já estão em dia.',
    none: 'Não há compras para restaurar.',
    store_error: 'A loja de aplicativos não respondeu. Tente de novo.',
  },
};
