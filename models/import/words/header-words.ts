import {vocabulary} from './vocabulary';

// Each line runs English | German | Spanish | French | Dutch | Polish | Russian,
// without the words that an earlier language already gave.
const HEADER_WORDS = {
  dive: 'dive dives diving scuba | tauch tauchgang tauchgangs tg | buceo inmersión | plongée immersion | duik | nurkowani* nurka | погружени* дайв*',
  number: 'number num no nr n | nummer lfd | número | numer lp | номер',
  date: 'date dates timestamp when | datum | fecha | data | дата',
  year: 'year | jahr | año | année | jaar | rok | год',
  month: 'month | monat | mes | mois | maand | miesiąc | месяц',
  day: 'day | tag | día | jour | dag | dzień | день',
  time: 'time | zeit | tiempo | temps | tijd | czas | время',
  clock: 'clock hour | uhrzeit uhr | hora | heure | tijdstip | godzina godz',
  duration:
    'duration length bt abt | dauer | duración | durée | duur | długość trwania | длительность продолжительность',
  runtime: 'run runtime',
  total: 'total tbt | gesamt | totale | totaal | całkowity | общее',
  elapsed: 'elapsed offset',
  sample:
    'sample | messpunkt | muestra | échantillon | meetpunt | próbki | замера',
  start:
    'start starting begin beginning entry initial in before down | vor vorher anfang anfangs beginn einstieg einstiegs abtauch | inicio inicial entrada antes | avant début départ entrée initiale mise | aanvang | początkow* wejści* rozpoczęcia | начал* начальное вход*',
  end: 'end ending exit final finish out after up remaining | nach nachher ende ausstieg ausstiegs auftauch rest | fin salida después | après finale sortie | eind einde uit | końcow* wyjści* zakończenia | конец конце конечное окончания выход*',
  max: 'max maximum deepest highest high | maximal* größte | máxim* | maxi | maks maksymaln* | макс максимальн*',
  min: 'min minimum lowest low coldest | minimal* | mínim* | mini | minimaln* | мин минимальн*',
  bottom:
    'bottom underwater | grund | fondo | fond | bodem | denny dnie dna | дне дна',
  surface:
    'surface | oberfläche oberflächen | superficie | oppervlakte | powierzchni* | поверхност*',
  depth:
    'depth deep | tiefe | profundidad prof | profondeur | diepte | głębokoś* | глубин*',
  temperature:
    'temp temperature | temperatur | temperatura | temperatuur | температур* темп',
  water: 'water sea | wasser gewässer | agua | eau | wod* | вод*',
  salinity:
    'salinity salt fresh | salz süß | salinidad | salinité milieu | zout zoet | zasolenie | солёность',
  air: 'air | luft | aire | lucht | powietrz* | воздух*',
  site: 'site sites spot point reef | platz | sitio punto | stek | сайт',
  place: 'place where | stelle | lugar | lieu | plaats plek | miejsce | место',
  location:
    'location loc | ort | ubicación localización | localisation | locatie | lokalizacja akwen | локация местоположение',
  region:
    'region area locality city town island destination | stadt gebiet insel | ciudad localidad zona isla | ville île | regio stad eiland | miasto miejscowość | регион город район',
  country: 'country | land | país | pays | kraj | страна',
  name: 'name names title | titel bezeichnung | nombre título | nom titre | naam | nazwa tytuł | название',
  type: 'type kind | typ art | tipo | soort | rodzaj | тип вид',
  suit: 'suit wet wetsuit drysuit exposure protection | anzug neopren* | traje | combinaison combi | pak | skafander skafandra pianka pianki | костюм* гидрокостюм*',
  thickness:
    'thickness | dicke stärke | grosor espesor | épaisseur | dikte | grubość | толщина',
  equipment:
    'equipment gear kit | ausrüstung | equipo | équipement matériel | uitrusting | sprzęt | снаряжение',
  weight:
    'weight weights weighting wt wgt belt lead ballast | blei gewicht | lastre plomo plomos peso | lest lestage plomb plombs poids | lood | balast obciążenie | груз* вес',
  tank: 'tank tanks cylinder cyl bottle | flasche flaschen | botella tanque | bloc bouteille ballon* | fles cilinder | butla butli | баллон*',
  size: 'size volume vol capacity | größe volumen | tamaño capacidad | taille capacité | inhoud | pojemność | объём',
  material: 'material | matériau matière | materiaal | материал',
  gas: 'gas gases mix mixture nitrox ean eanx | gemisch atemgas | mezcla | gaz mélange | mengsel | mieszanka mieszanina | газ смесь',
  oxygen:
    'oxygen | sauerstoff | oxígeno | oxygène | zuurstof | tlen | кислород',
  helium: 'helium he fhe | helio | hel | гелий',
  pressure:
    'pressure press | druck | presión | pression | druk | ciśnienie | давление',
  used: 'used',
  buddy:
    'buddy buddies partner partners companion | begleiter | compañer* pareja | binôme palanquée équipier* | maatje | partnerzy | напарник* бадди партнёр',
  comfort: 'comfort thermal warmth | komfort empfinden | confort | комфорт',
  feel: 'feel feeling felt | gefühl | sensación | ressenti | gevoel | odczucie | ощущени*',
  notes:
    'notes note comment* remark* memo description observation* | notiz* bemerkung* kommentar* anmerkung* beschreibung | notas comentario* observaciones descripción | remarque* | notitie* opmerking* bijzonderheden | uwagi notatki komentarz opis | заметки примечани* комментари* описание',
  tags: 'tags labels keywords | schlagworte stichworte | etiquetas | étiquettes | trefwoorden | tagi | теги метки',
  activity:
    'activity sport | aktivität aktivitäts | actividad | activité | activiteit activiteits | aktywności | занятия активности',
  units:
    'units unit | einheiten | unidades | unités | eenheden | jednostki | единицы',
  imperial: 'imperial',
  /** Words that turn a wanted column into another one: "Average depth", "Site rating". */
  other:
    'avg average ave mean median planned plan limit stop deco interval cumulative cum running lap ascent descent altitude visibility vis viz weather id uuid gps lat latitude lon lng longitude coordinates rating signature email phone url link cert created updated modified birth | durchschnitt* durchschnittliche mittlere mittel pause sicht | media medio promedio parada | moy moyenne palier | gem gemiddeld* | śr średni* | ср средн*',
  filler:
    'of the at and local reached fraction percent pct approx actual this event how log utc gmt pm deg degrees | der des am im und | de del la el en y | d du à et | van het te | w na i pod | в на и под по',
};

export type Concept = keyof typeof HEADER_WORDS;
export const headerWord = vocabulary(HEADER_WORDS);
