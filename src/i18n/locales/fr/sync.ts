import type { Translation } from '../translation';

export const sync: Translation['sync'] = {
  heading: 'Synchronisation',
  icloud: {
    label: 'Synchroniser via iCloud',
    description: 'Partage votre parc avec vos autres iPhone et iPad, via votre iCloud.',
    unreachable:
      'iCloud est injoignable. Vérifiez que votre session est ouverte. Vos modifications sont conservées et seront envoyées plus tard.',
    full: 'L’espace de 1 Mo de l’app dans iCloud est plein\u00a0: les modifications faites ici ne sont pas envoyées. Utilisez plutôt un fichier de parc.',
  },
  directory: {
    label: 'Synchroniser via un dossier',
    description:
      'Partage votre parc via un dossier de votre cloud. Choisissez le même sur chaque appareil Android.',
    unreachable:
      'Le dossier est inaccessible. Choisissez-le de nouveau s’il a été déplacé. Vos modifications sont conservées et seront envoyées plus tard.',
    full: 'Votre parc dépasse la limite de 1 Mo de la synchro\u00a0: les modifications faites ici ne sont pas envoyées.',
  },
  contents:
    'Y sont stockés\u00a0: les noms, adresses et modèles de vos mineurs, les seuils d’alerte et les règles de relance. Les mots de passe, les mesures et l’interrupteur de relance auto restent sur cet appareil.',
  lastSync: 'Dernière synchro',
  never: 'Aucune',
  syncing: 'Synchronisation…',
  noOtherDevices: 'Aucun autre appareil. Activez-y aussi la synchronisation.',
  otherDevices_one: 'Partagé avec {{count}} autre appareil.',
  otherDevices_other: 'Partagé avec {{count}} autres appareils.',
  syncNow: 'Synchroniser',
  changeLocation: 'Changer de dossier',
  storageFailed:
    'Enregistrement impossible sur cet appareil. Rien n’est perdu, la synchro réessaiera.',
  minerLimit_one:
    '{{count}} mineur d’un autre appareil n’a pas été ajouté\u00a0: la limite est de {{limit}}.',
  minerLimit_other:
    '{{count}} mineurs d’autres appareils n’ont pas été ajoutés\u00a0: la limite est de {{limit}}.',
  skipped: {
    empty:
      'Les données d’un autre appareil sont vides et ont été ignorées. Ouvrez-y Hashhearth pour corriger cela.',
    oversized: 'Les données d’un autre appareil dépassent 1 Mo et ont été ignorées.',
    damaged:
      'Les données d’un autre appareil sont endommagées et ont été ignorées. Ouvrez-y Hashhearth pour corriger cela.',
    newer_format:
      'Un autre appareil a une version plus récente de Hashhearth. Mettez celle-ci à jour pour recevoir ses modifications.',
  },
  file: {
    heading: 'Fichier de parc',
    description:
      'iOS et Android ne se synchronisent pas entre eux. Un fichier de parc transfère vos mineurs, seuils d’alerte et règles de relance de l’un à l’autre, et sert de sauvegarde. Il ne contient aucun mot de passe.',
    export: 'Exporter le fichier',
    import: 'Importer un fichier',
    exportFailed: 'Export du fichier impossible. Veuillez réessayer.',
    readFailed: 'Impossible d’ouvrir ce fichier. Rien n’a été modifié.',
    problems: {
      empty: 'Ce fichier est vide. Rien n’a été modifié.',
      oversized: 'Ce fichier dépasse la limite de 1 Mo. Rien n’a été modifié.',
      not_json:
        'Ce fichier est endommagé, ou n’est pas un fichier de parc en UTF-8. Rien n’a été modifié.',
      other_format: 'Ce n’est pas un fichier de parc Hashhearth. Rien n’a été modifié.',
      newer_format:
        'Ce fichier vient d’une version plus récente de Hashhearth. Mettez l’app à jour pour l’importer. Rien n’a été modifié.',
      invalid_record:
        'Ce fichier a une valeur absente ou invalide dans {{path}}. Rien n’a été modifié.',
      miner_limit:
        'Avec ce fichier, votre parc dépasserait {{limit}} mineurs. Rien n’a été modifié.',
    },
    upToDate: 'Rien à importer\u00a0: tout ce fichier est déjà ici, ou plus récent ici.',
    previewTitle: 'Importer ce fichier\u00a0?',
    resultTitle: 'Fichier de parc importé',
    changes: {
      addedCount: 'Mineurs ajoutés',
      updatedCount: 'Mineurs mis à jour',
      deletedCount: 'Mineurs supprimés',
      ruleCount: 'Seuils et règles modifiés',
    },
    restore_one: 'Rétablir {{count}} mineur supprimé',
    restore_other: 'Rétablir {{count}} mineurs supprimés',
    restoreNote:
      'Dans ce fichier, mais supprimés depuis. L’historique et les mots de passe ne sont pas rétablis.',
    deletionNote: 'Un mineur supprimé sur l’autre appareil perd aussi son historique ici.',
    confirm: 'Importer',
  },
};
