export default {
  title: 'Comparar preços',
  refresh: 'Atualizar a comparação',
  coverage: {
    one: '%{pricedCount} de %{count} item com preço',
    other: '%{pricedCount} de %{count} itens com preço',
  },
  estimatedTotal: 'total estimado',
  best: 'Melhor opção',
  mostComplete: 'Lista mais completa',
  age: {
    zero: 'hoje',
    one: 'há %{count} dia',
    other: 'há %{count} dias',
  },
  sameAge: 'Preços vistos %{age}',
  ageRange: 'Preços de %{min} a %{max} dias atrás',
  saving: {
    one: 'Você economiza %{amount} em relação à loja %{store}, em %{count} item em comum.',
    other: 'Você economiza %{amount} em relação à loja %{store}, em %{count} itens em comum.',
  },
  difference: {
    more: {
      one: '%{amount} a mais que a 1ª, em %{count} item em comum',
      other: '%{amount} a mais que a 1ª, em %{count} itens em comum',
    },
    less: {
      one: '%{amount} a menos que a 1ª, em %{count} item em comum',
      other: '%{amount} a menos que a 1ª, em %{count} itens em comum',
    },
  },
  tags: {
    unverified: 'Não verificado',
    unknownSize: 'Tamanho desconhecido',
    pinned: 'Fixado',
    equivalent: 'Equivalente ao fixado',
    unverifiedCount: {
      one: '%{count} preço não verificado',
      other: '%{count} preços não verificados',
    },
    unknownSizeCount: {
      one: '%{count} item sem tamanho',
      other: '%{count} itens sem tamanho',
    },
  },
  status: {
    refreshing: 'Atualizando os preços…',
    current: 'Comparação feita %{age}',
    offline: 'Sem internet. Esta comparação foi feita %{age}.',
    failed: '%{reason} Esta comparação foi feita %{age}.',
    radius: 'Raio de %{radius} km.',
    listChanged: 'As últimas mudanças na lista ainda não entraram no cálculo.',
    minutes: {
      zero: 'agora',
      one: 'há %{count} minuto',
      other: 'há %{count} minutos',
    },
    hours: {
      one: 'há %{count} hora',
      other: 'há %{count} horas',
    },
  },
  split: {
    title: 'Dividir em duas lojas',
    saving: 'Economize %{amount}',
    extraItems: {
      one: 'Mais %{count} item com preço',
      other: 'Mais %{count} itens com preço',
    },
    basis: {
      one: 'A economia é em relação à loja %{store}, em %{count} item em comum.',
      other: 'A economia é em relação à loja %{store}, em %{count} itens em comum.',
    },
  },
  store: {
    missing: 'Sem preço nesta loja',
    missingInBoth: 'Sem preço nas duas lojas',
  },
  line: {
    rawName: 'Na nota: %{rawName}',
    byMeasure: '%{amount} a granel',
    unverified: 'Este preço veio do aparelho de quem comprou, sem conferência direta com a Sefaz.',
    unknownSize: 'A nota não mostra o tamanho, que pode ser diferente do das outras lojas.',
    countedAsMeasure:
      'Vendido a granel: calculamos %{amount}. Para ajustar, informe o peso ou o volume na lista.',
    pin: 'Fixar este produto',
    unpin: 'Aceitar outros produtos',
    generalize: 'Aceitar qualquer “%{label}”',
    exclude: 'Não é isso',
    restore: {
      one: 'Reincluir %{count} produto descartado',
      other: 'Reincluir %{count} produtos descartados',
    },
  },
  sparse: {
    noStores: 'Nenhuma loja por perto ainda',
    noPrices: 'Ainda não há preços para esta lista',
    fewPrices: 'Ainda há poucos preços por perto',
    message:
      'Os preços vêm de notas escaneadas nos últimos 60 dias. Uma nota já basta para uma loja aparecer aqui.',
    widen: 'Buscar em até %{radius} km',
    scan: 'Escanear uma nota',
  },
  unavailable: {
    emptyList: {
      title: 'Nada para comparar',
      message: 'Adicione itens a uma lista para ver onde ela sai mais barata.',
    },
    longList: {
      title: 'Lista longa demais',
      message: 'Comparamos até %{max} itens. Divida a lista em duas.',
    },
    offline: {
      title: 'Comparar precisa de internet',
      message: 'A comparação começa assim que você se conectar, e depois fica salva no aparelho.',
    },
    back: 'Voltar para a lista',
  },
};
