import type { Translation } from '../translation';

export const earnings: Translation['earnings'] = {
  empty: {
    title: 'Noch nichts zu schätzen',
    message: 'Füge einen Miner hinzu, um Blockchance, Auszahlung und Stromkosten zu sehen.',
  },
  otherCoin:
    'Erträge werden für Bitcoin, Litecoin und Zcash geschätzt. Miner anderer Coins zählen nur bei den Kosten.',
  otherChain:
    'Dieser Miner meldet eine Difficulty weit unter der von {{coin}} und schürft wohl einen anderen Coin. Diese Zahlen gelten für {{coin}}.',
  noHashrate: 'Ohne Hashrate keine Schätzung.',
  enterFigures: 'Netzwerkdaten eingeben',
  missingReward: 'Die Blockbelohnung fehlt noch.',
  fromMiners: 'Daten meiner Miner nutzen',
  source: {
    miners: 'Netzwerkdaten deiner Miner, {{time}}',
    typed: 'Netzwerkdaten eingegeben: {{time}}',
  },
  perDay: '{{value}} pro Tag',
  odds: {
    heading: 'Blockchance',
    fleetHeading: '{{coin}}-Blockchance',
    today: 'Heute',
    year: 'Pro Jahr',
    wait: 'Ø Dauer',
    oneIn: '1:{{value}}',
    years: '{{value}} Jahre',
    days: '{{value}} Tage',
  },
  payout: {
    heading: 'Pool-Ertrag',
    fleetHeading: '{{coin}}-Pool-Ertrag',
    amount: '{{amount}} {{coin}}',
    payout: 'Ertrag',
    cost: 'Kosten',
    net: 'Netto',
    priceUnavailable: 'Kein Kurs',
    updatePrice: 'Ändern',
    gross: 'Ohne Gebühren und Merged Mining',
  },
  balance: {
    netHeading: 'Netto · ganze Flotte',
    costHeading: 'Kosten · ganze Flotte',
    unit: 'pro Tag',
    power: 'Verbrauch',
    monthlyCost: 'Kosten · 30 T.',
    soloNote:
      'Solo-Miner zählen bei den Kosten, verdienen aber nichts, bis sie einen Block finden.',
    currencyNote:
      'Erträge sind in USD, deine Kosten in {{currency}}. Deshalb werden sie nicht verrechnet.',
  },
  ranking: {
    heading: 'Best Shares · {{algorithm}}',
    row: 'Platz {{rank}}, {{name}}, Best Share {{share}}',
    ofBlock: '{{percent}} eines Blocks',
    emptyHeading: 'Best Shares',
    empty: 'Noch keiner deiner Miner hat einen Best Share gemeldet.',
  },
  figures: {
    heading: 'Netzwerkdaten',
    title: '{{coin}}-Daten',
    notSet: 'Fehlt',
    stale: 'Veraltet',
    lastEdited: 'Geändert: {{time}}',
    keptCurrent: 'Von deinen Minern aktuell gehalten',
    refreshPrice: '{{coin}}-Kurs aktualisieren',
    note: 'Hashhearth fragt dafür keine Website ab. Übernimm die Werte aus einem Block-Explorer oder von deinem Pool.',
    network: 'Netzwerk',
    hashrate: 'Netzwerk-Hashrate',
    example: 'z.\u00a0B. {{value}}',
    hashrateErrors: {
      unreadable: 'Gib eine Zahl mit Einheit ein, etwa {{example}}.',
      missing_unit: 'Ohne Einheit ist das viel zu wenig. Ergänze eine, wie in {{example}}.',
      out_of_range: 'Gib eine Hashrate von {{min}} bis {{max}} ein, etwa {{example}}.',
    },
    fromMinersOn:
      'Folgt der Difficulty, die deine Miner melden. Ein eingegebener Wert ersetzt sie.',
    fromMinersUnavailable: 'Gerade meldet keiner deiner Miner die Difficulty von {{coin}}.',
    payout: 'Pool-Ertrag',
    blockReward: 'Blockbelohnung',
    blockRewardHint: 'Was der Finder eines Blocks erhält. Ändert sich mit jedem Halving.',
    price: 'Kurs für 1 {{coin}}',
    priceHint: 'Ein Kurs gilt eine Stunde. Danach erscheinen Erträge nur in {{coin}}.',
    priceCurrent: 'Kurs eingegeben: {{time}}',
    priceStale: 'Kurs veraltet, eingegeben: {{time}}',
    confirmPrice: 'Stimmt noch',
  },
};
