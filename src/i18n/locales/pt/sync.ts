import type { Translation } from '../translation';

export const sync: Translation['sync'] = {
  heading: 'Sincronização',
  icloud: {
    label: 'Sincronizar com o iCloud',
    description: 'Compartilha sua frota com seus outros iPhones e iPads pelo seu iCloud.',
    unreachable:
      'Sem acesso ao iCloud. Veja se você iniciou a sessão. Suas alterações ficam guardadas e serão enviadas depois.',
    full: 'O 1 MB do app no iCloud está cheio, então as alterações feitas aqui não são enviadas. Use um arquivo da frota.',
  },
  directory: {
    label: 'Sincronizar por uma pasta',
    description:
      'Compartilha sua frota por uma pasta na sua nuvem. Escolha a mesma em cada dispositivo Android.',
    unreachable:
      'Sem acesso à pasta. Escolha-a de novo se ela mudou de lugar. Suas alterações ficam guardadas e serão enviadas depois.',
    full: 'Sua frota passa do limite de 1 MB da sincronização, então as alterações feitas aqui não são enviadas.',
  },
  contents:
    'Ficam lá: nomes, endereços e modelos dos seus mineradores, limites de alerta e regras de reinício. Senhas, leituras e a opção de autorreinício ficam neste dispositivo.',
  lastSync: 'Última vez',
  never: 'Ainda não',
  syncing: 'Sincronizando…',
  noOtherDevices: 'Nenhum outro dispositivo ainda. Ative a sincronização nele também.',
  otherDevices_one: 'Compartilhada com mais {{count}} dispositivo.',
  otherDevices_other: 'Compartilhada com mais {{count}} dispositivos.',
  syncNow: 'Sincronizar agora',
  changeLocation: 'Escolher outra pasta',
  storageFailed:
    'Não foi possível salvar neste dispositivo. Nada se perdeu, e a sincronização tentará de novo.',
  minerLimit_one:
    '{{count}} minerador de outro dispositivo não foi adicionado: o limite é {{limit}}.',
  minerLimit_other:
    '{{count}} mineradores de outros dispositivos não foram adicionados: o limite é {{limit}}.',
  skipped: {
    empty:
      'Os dados de outro dispositivo estão vazios e foram ignorados. Abra o Hashhearth nele para corrigir.',
    oversized: 'Os dados de outro dispositivo passam de 1 MB e foram ignorados.',
    damaged:
      'Os dados de outro dispositivo estão danificados e foram ignorados. Abra o Hashhearth nele para corrigir.',
    newer_format:
      'Outro dispositivo tem uma versão mais nova do Hashhearth. Atualize esta para receber as alterações dele.',
  },
  file: {
    heading: 'Arquivo da frota',
    description:
      'iOS e Android não sincronizam entre si. Um arquivo da frota leva seus mineradores, limites de alerta e regras de reinício de um para o outro e serve de backup. Ele não contém senhas.',
    export: 'Exportar arquivo',
    import: 'Importar arquivo',
    exportFailed: 'Não foi possível exportar o arquivo. Tente de novo.',
    readFailed: 'Não foi possível abrir esse arquivo. Nada foi alterado.',
    problems: {
      empty: 'Esse arquivo está vazio. Nada foi alterado.',
      oversized: 'Esse arquivo passa do limite de 1 MB. Nada foi alterado.',
      not_json:
        'Esse arquivo está danificado ou não é um arquivo da frota em UTF-8. Nada foi alterado.',
      other_format: 'Esse não é um arquivo da frota do Hashhearth. Nada foi alterado.',
      newer_format:
        'Esse arquivo é de uma versão mais nova do Hashhearth. Atualize o app para importá-lo. Nada foi alterado.',
      invalid_record:
        'Esse arquivo tem um valor ausente ou inválido em {{path}}. Nada foi alterado.',
      miner_limit:
        'Com esse arquivo, sua frota passaria de {{limit}} mineradores. Nada foi alterado.',
    },
    upToDate: 'Nada para importar: tudo nesse arquivo já está aqui, ou é mais novo aqui.',
    previewTitle: 'Importar este arquivo?',
    resultTitle: 'Arquivo da frota importado',
    changes: {
      addedCount: 'Mineradores adicionados',
      updatedCount: 'Mineradores atualizados',
      deletedCount: 'Mineradores excluídos',
      ruleCount: 'Limites e regras alterados',
    },
    restore_one: 'Recuperar {{count}} minerador excluído',
    restore_other: 'Recuperar {{count}} mineradores excluídos',
    restoreNote:
      'Constam no arquivo, mas foram excluídos depois. O histórico e as senhas não são recuperados.',
    deletionNote: 'Um minerador excluído no outro dispositivo perde o histórico aqui também.',
    confirm: 'Importar',
  },
};
