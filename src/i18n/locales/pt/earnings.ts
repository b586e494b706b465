import type { Translation } from '../translation';

export const earnings: Translation['earnings'] = {
  empty: {
    title: 'Nada para estimar ainda',
    message:
      'Adicione um minerador para ver a chance de bloco, o pagamento e quanto custa mantê-lo ligado.',
  },
  otherCoin:
    'Os ganhos são estimados para Bitcoin, Litecoin e Zcash. Mineradores de outras moedas só entram no custo.',
  otherChain:
    'Este minerador informa uma dificuldade muito abaixo da do {{coin}}, então parece minerar outra moeda. Estes números valem para {{coin}}.',
  noHashrate: 'Sem hashrate não há estimativa.',
  enterFigures: 'Informar dados da rede',
  missingReward: 'Ainda falta a recompensa do bloco.',
  fromMiners: 'Usar dados dos mineradores',
  source: {
    miners: 'Dados da rede pelos seus mineradores, {{time}}',
    typed: 'Dados da rede informados: {{time}}',
  },
  perDay: '{{value}} por dia',
  odds: {
    heading: 'Chance de bloco',
    fleetHeading: 'Chance de bloco de {{coin}}',
    today: 'Hoje',
    year: 'Em um ano',
    wait: 'Espera',
    oneIn: '1 em {{value}}',
    years: '{{value}} anos',
    days: '{{value}} dias',
  },
  payout: {
    heading: 'Ganho na pool',
    fleetHeading: 'Ganho na pool de {{coin}}',
    amount: '{{amount}} {{coin}}',
    payout: 'Ganho',
    cost: 'Custo',
    net: 'Líquido',
    priceUnavailable: 'Sem cotação',
    updatePrice: 'Atualizar',
    gross: 'Sem taxas da pool e merged mining',
  },
  balance: {
    netHeading: 'Líquido · toda a frota',
    costHeading: 'Custo · toda a frota',
    unit: 'por dia',
    power: 'Consumo',
    monthlyCost: 'Custo · 30 dias',
    soloNote: 'Mineradores solo entram no custo, mas não ganham nada até encontrar um bloco.',
    currencyNote: 'Os ganhos estão em USD e seu custo em {{currency}}, então não são subtraídos.',
  },
  ranking: {
    heading: 'Melhores shares · {{algorithm}}',
    row: 'Posição {{rank}}, {{name}}, melhor share {{share}}',
    ofBlock: '{{percent}} de um bloco',
    emptyHeading: 'Melhores shares',
    empty: 'Nenhum dos seus mineradores informou um melhor share ainda.',
  },
  figures: {
    heading: 'Dados da rede',
    title: 'Dados do {{coin}}',
    notSet: 'Sem dados',
    stale: 'Vencidos',
    lastEdited: 'Última edição: {{time}}',
    keptCurrent: 'Atualizados pelos seus mineradores',
    refreshPrice: 'Atualizar cotação do {{coin}}',
    note: 'O Hashhearth não consulta nenhum site para isso. Copie os dados de um explorador de blocos ou da sua pool.',
    network: 'Rede',
    hashrate: 'Hashrate da rede',
    example: 'ex.: {{value}}',
    hashrateErrors: {
      unreadable: 'Digite um número com a unidade, como {{example}}.',
      missing_unit: 'Sem unidade, isso é baixo demais. Inclua uma, como em {{example}}.',
      out_of_range: 'Digite um hashrate de {{min}} a {{max}}, como {{example}}.',
    },
    fromMinersOn:
      'Segue a dificuldade que seus mineradores informam. Um valor digitado a substitui.',
    fromMinersUnavailable:
      'Nenhum dos seus mineradores informa a dificuldade do {{coin}} no momento.',
    payout: 'Ganho na pool',
    blockReward: 'Recompensa do bloco',
    blockRewardHint: 'O que recebe quem minera um bloco. Muda a cada halving.',
    price: 'Cotação de 1 {{coin}}',
    priceHint: 'Uma cotação vale por uma hora. Depois, os ganhos só aparecem em {{coin}}.',
    priceCurrent: 'Cotação informada: {{time}}',
    priceStale: 'Cotação vencida, informada: {{time}}',
    confirmPrice: 'Ainda vale',
  },
};
