// Changing these lists changes the stored search terms, so run `npm run import-map` again afterwards.

/**
 * Street types, directions and titles. Each entry is an abbreviation, then the words that it stands
 * for. A name is still found when such a word is left out.
 */
export const GENERIC_WORDS = [
  // English
  'st street saint sankt sint',
  'ave av avenue avenida avda avinguda',
  'rd road',
  'dr drive doctor dokter doktor docteur',
  'ln lane laan',
  'ct court',
  'blvd bd boulevard bulevar',
  'pkwy parkway',
  'hwy highway',
  'expy expressway',
  'fwy freeway',
  'tpke turnpike',
  'ter terrace',
  'cir circle',
  'cres crescent',
  'sq square',
  'aly alley',
  'trl trail',
  'wy way',
  'gdns gardens',
  'hts heights',
  'mt mount',
  'ft fort',
  'ctr center centre',
  'n north noord nord norte',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
  'pl place plaza plz pza plaça platz plein plac plats plads plass площадь πλατεία',
  // Dutch and German
  'str straat straße strada',
  'wg weg',
  'plnts plantsoen',
  'burg burgemeester',
  'bgm bürgermeister',
  'prof professor',
  'mr meester',
  'v van von via väg vägen vei veien vej',
  'd de der den',
  // French
  'r rue rua',
  'ch chemin',
  'imp impasse',
  'rte route',
  'fbg faubourg',
  'all allée',
  'ste sainte',
  'qu quai',
  'gen gal general generaal generała',
  // Spanish, Catalan, Portuguese and Italian
  'c cl calle carrer',
  'ctra carretera',
  'cra carrera',
  'po pso paseo',
  'pg passeig',
  'cno camino',
  'sta santa',
  'sto santo',
  'pca praça',
  'tv trav travessa travesía',
  'vle viale',
  'cso corso',
  'pzza piazza',
  // Polish, Czech and Nordic
  'ul ulica ulice улица',
  'al aleja aleje',
  'os osiedle',
  'sw świętego świętej',
  'nam náměstí',
  'gt gate gata gatan gade',
  // Cyrillic and Greek
  'вул вулиця',
  'пр просп проспект',
  'пер переулок',
  'бул бульвар булевард',
  'наб набережная',
  'ш шоссе',
  'οδ οδός',
  'λεωφ λεωφόρος',
];

/** Abbreviations, in the same form, of words that a name is not found without. */
export const DISTINCTIVE_WORDS = [
  'pt point',
  'pk park',
  'stn station',
  'xing crossing',
  'grv grove',
  'jr junior',
];

/** Articles and prepositions, which people leave out too. */
export const PARTICLES =
  'the of and a l la le les du des del el los las y da do dos das di della het t op aan am an im zum zur'.split(
    ' ',
  );

/** Words that introduce or follow a house number. */
export const NUMBER_MARKERS = 'no nr num number numero д дом буд 号 號 番'.split(' ');

/** Words that introduce a part of a building, which the map does not have. */
export const UNIT_MARKERS = 'apt apartment suite unit flat floor кв'.split(' ');

/** Words that extend a house number, besides single letters and digits. */
export const NUMBER_SUFFIXES = ['bis', 'bs', 'ter', 'quater'];

/** Street types that are written as the end of a word, with their abbreviations. */
export const COMPOUND_ENDINGS = Object.entries({
  strasse: 'str',
  straat: 'str',
  straede: 'str',
  laan: 'ln',
  plein: 'pl',
  platz: 'pl',
  plantsoen: 'plnts',
  gracht: 'gr',
  weg: 'wg',
  dreef: 'dr',
  gasse: 'g',
  gatan: 'g',
  gade: 'g',
  gata: 'gt',
  gaten: 'gt',
  vagen: 'v',
  veien: 'vn',
  vegen: 'vn',
  katu: 'k',
});

/** The entry at index 0 lists words for "first". */
export const ORDINAL_WORDS = [
  'first eerste premier',
  'second tweede',
  'third derde',
  'fourth vierde',
  'fifth vijfde',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
  'eleventh',
  'twelfth',
  'thirteenth',
  'fourteenth',
  'fifteenth',
  'sixteenth',
  'seventeenth',
  'eighteenth',
  'nineteenth',
  'twentieth',
];
