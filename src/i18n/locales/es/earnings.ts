import type { Translation } from '../translation';

export const earnings: Translation['earnings'] = {
  empty: {
    title: 'Aún no hay nada que estimar',
    message:
      'Añade un minero para ver su probabilidad de bloque, su pago y lo que cuesta tenerlo encendido.',
  },
  otherCoin:
    'Los ingresos se estiman para Bitcoin, Litecoin y Zcash. Los mineros de otras monedas solo cuentan en el coste.',
  otherChain:
    'Este minero informa de una dificultad muy inferior a la de {{coin}}, así que parece minar otra moneda. Estas cifras son de {{coin}}.',
  noHashrate: 'Sin hashrate no hay estimación.',
  enterFigures: 'Indicar datos de la red',
  missingReward: 'Aún falta la recompensa por bloque.',
  fromMiners: 'Usar datos de mis mineros',
  source: {
    miners: 'Datos de la red según tus mineros, {{time}}',
    typed: 'Datos de la red indicados: {{time}}',
  },
  perDay: '{{value}} al día',
  odds: {
    heading: 'Prob. de bloque',
    fleetHeading: 'Prob. de bloque de {{coin}}',
    today: 'Hoy',
    year: 'En un año',
    wait: 'Espera',
    oneIn: '1 en {{value}}',
    years: '{{value}} años',
    days: '{{value}} días',
  },
  payout: {
    heading: 'Pago del pool',
    fleetHeading: 'Pago del pool en {{coin}}',
    amount: '{{amount}} {{coin}}',
    payout: 'Pago',
    cost: 'Coste',
    net: 'Neto',
    priceUnavailable: 'Sin precio',
    updatePrice: 'Actualizar',
    gross: 'Sin comisiones del pool ni minado combinado',
  },
  balance: {
    netHeading: 'Neto · toda la flota',
    costHeading: 'Coste · toda la flota',
    unit: 'al día',
    power: 'Consumo',
    monthlyCost: 'Coste · 30 días',
    soloNote:
      'Los mineros en solo cuentan en el coste, pero no ganan nada hasta encontrar un bloque.',
    currencyNote: 'Los pagos van en USD y tu coste en {{currency}}, así que no se restan.',
  },
  ranking: {
    heading: 'Mejores shares · {{algorithm}}',
    row: 'Puesto {{rank}}, {{name}}, mejor share {{share}}',
    ofBlock: '{{percent}} de un bloque',
    emptyHeading: 'Mejores shares',
    empty: 'Ninguno de tus mineros ha informado aún de un mejor share.',
  },
  figures: {
    heading: 'Datos de la red',
    title: 'Datos de {{coin}}',
    notSet: 'Sin indicar',
    stale: 'Caducados',
    lastEdited: 'Última edición: {{time}}',
    keptCurrent: 'Tus mineros los mantienen al día',
    refreshPrice: 'Actualizar precio de {{coin}}',
    note: 'Hashhearth no los pide a ninguna web. Cópialos de un explorador de bloques o de tu pool.',
    network: 'Red',
    hashrate: 'Hashrate de la red',
    example: 'p.\u00a0ej. {{value}}',
    hashrateErrors: {
      unreadable: 'Escribe un número con su unidad, como {{example}}.',
      missing_unit: 'Sin unidad es demasiado bajo. Añade una, como en {{example}}.',
      out_of_range: 'Escribe un hashrate entre {{min}} y {{max}}, como {{example}}.',
    },
    fromMinersOn:
      'Sigue la dificultad que indican tus mineros. Si escribes una cifra, la sustituye.',
    fromMinersUnavailable:
      'Ahora mismo ninguno de tus mineros informa de la dificultad de {{coin}}.',
    payout: 'Pago del pool',
    blockReward: 'Recompensa por bloque',
    blockRewardHint: 'Lo que recibe quien mina un bloque. Cambia en cada halving.',
    price: 'Precio de 1 {{coin}}',
    priceHint: 'Un precio vale una hora. Después, los pagos solo se muestran en {{coin}}.',
    priceCurrent: 'Precio indicado: {{time}}',
    priceStale: 'Precio caducado, indicado: {{time}}',
    confirmPrice: 'Sigue igual',
  },
};
