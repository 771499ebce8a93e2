export default {
  offline: 'Sem internet. Tudo fica salvo neste aparelho.',
  offlineShort: 'Sem internet',
  downloading: 'Baixando seus dados',
  downloadedRows: {
    zero: 'Só um instante',
    one: '%{count} registro baixado',
    other: '%{count} registros baixados',
  },
  downloadInterrupted: 'Ainda não baixamos seus dados',
  refused: {
    one: '%{count} alteração não foi aceita pelo servidor.',
    other: '%{count} alterações não foram aceitas pelo servidor.',
  },
  planExpired: 'Seu plano terminou. Para manter o que você adicionou às listas, assine e tente de novo.',
  discardTitle: 'Descartar o que não foi aceito?',
  discardMessage: 'Este aparelho volta a mostrar o que está salvo na sua conta.',
  status: {
    synced: 'Tudo sincronizado',
    pending: {
      one: '%{count} alteração a enviar',
      other: '%{count} alterações a enviar',
    },
    unreachable: 'Sem sincronizar',
  },
};
