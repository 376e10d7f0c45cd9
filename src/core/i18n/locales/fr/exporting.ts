import type { Translation } from '../../translation';

export const exporting: Translation['exporting'] = {
  title: 'Exporter',
  intro:
    'Votre carnet dans un fichier à garder, imprimer ou transmettre. Fonctionne sans connexion.',
  subjects: {
    entries: {
      name: 'Truffes et activités',
      detail: 'Une ligne par saisie, sans les positions',
      file: 'carnet',
    },
    register: {
      name: 'Registre des traitements',
      detail: 'Produit, dose, lieu et applicateur',
      file: 'traitements',
    },
    report: {
      name: 'Bilan de saison',
      detail: 'Récolte, parcelles et eau sur une page',
      file: 'saison',
    },
    accounts: {
      name: 'Comptes',
      detail: 'Recettes et dépenses',
      file: 'comptes',
    },
    spoiled: {
      name: 'Pourries et immatures',
      detail: 'Cavées, mais hors récolte',
      file: 'rebuts',
    },
    positions: {
      name: 'Carte des truffes',
      detail: 'Positions exactes, pour un logiciel de cartographie',
      file: 'truffes',
    },
  },
  format: 'Format',
  formats: {
    xlsx: 'Excel (.xlsx)',
    csv: 'CSV',
    pdf: 'PDF',
    geojson: 'GeoJSON',
  },
  fileName: 'Nom du fichier',
  holds: 'Il contient',
  onlyFiltered: 'Seulement ce que montrent les filtres du carnet',
  filtered: 'Avec filtres : {{filters}}',
  nothing: 'Il n’y a rien à exporter pour ces dates.',
  tooMany:
    'Ce format accepte au plus {{limit}} lignes. Choisissez moins de dates ou un autre format.',
  positions:
    'Ce fichier contient des positions exactes. Quiconque l’obtient peut aller droit à vos arbres producteurs.',
  create: 'Créer le fichier',
  progress: 'Création du fichier',
  created: 'Fichier créé : {{name}}',
  failed:
    'Le fichier n’a pas pu être créé. Vérifiez qu’il reste de la place sur l’appareil, puis réessayez.',
  dugBy: 'Cavée par',
  details: 'Détails',
  pricePerKg: 'Prix au kg',
  issued: 'Créé le {{day}}',
  register: {
    lacks: 'Manque',
    crop: 'Culture',
    incomplete_one: 'Il manque une donnée obligatoire à {{count, number}} saisie.',
    incomplete_many: 'Il manque une donnée obligatoire à {{count, number}} de saisies.',
    incomplete_other: 'Il manque une donnée obligatoire à {{count, number}} saisies.',
    fromPlot: 'La référence et la culture (essence) se renseignent sur la parcelle.',
    disclaimer:
      'Les colonnes suivent le règlement (UE) 2023/564. L’application ne vérifie pas que ce registre respecte la loi : votre pays peut demander davantage, comme les codes OEPP des cultures ou les stades de croissance.',
  },
  report: {
    others_one: '{{count, number}} autre',
    others_many: '{{count, number}} autres',
    others_other: '{{count, number}} autres',
  },
};
