import {vocabulary} from './vocabulary';

export const monthWord = vocabulary({
  1: 'jan january | januar jänner jän | ene enero | janv janvier | januari | sty stycz* | янв январ*',
  2: 'feb february | februar | febrero | fév févr février | februari | lut luty lutego | фев февр феврал*',
  3: 'mar march | mär märz mrz | marzo | mars | mrt maart | marzec marca | мар март*',
  4: 'apr april | abr abril | avr avril | kwi kwiecień kwietnia | апр апрел*',
  5: 'may | mai | mayo | mei | maj maja | май мая',
  6: 'jun june | juni | junio | juin | cze czerw* | июн*',
  7: 'jul july | juli | julio | juil juillet | lip lipiec lipca | июл*',
  8: 'aug august | ago agosto | août | augustus | sie sierp* | авг август*',
  9: 'sep sept september | septiembre | septembre | wrz wrzesień września | сен сент сентябр*',
  10: 'oct october | okt oktober | octubre | octobre | paź październik* | окт октябр*',
  11: 'nov november | noviembre | novembre | lis listopad* | ноя нояб ноябр*',
  12: 'dec december | dez dezember | dic diciembre | décembre | gru grudzień grudnia | дек декабр*',
});

const UNIT_WORDS = {
  m: 'm meter meters metre metres mtr mts msw mfw | metern | metros | metry metrów | м метр*',
  ft: 'ft feet foot fsw ffw | fuß | pies | pieds | voet | stopy | фт фут*',
  celsius: 'c celsius degc',
  fahrenheit: 'f fahrenheit degf',
  kg: 'kg kgs kilo kilos kilogram* | кг',
  lb: 'lb lbs pound pounds | pfund | libras | livres | funty | фунт*',
  bar: 'bar bars b | bares | бар атм',
  psi: 'psi',
  litre: 'l lt ltr liter liters litre litres | litros | litry litrów | л литр*',
  cuft: 'cuft cf cft cu cubic',
  mm: 'mm mil | мм',
  seconds:
    's sec secs second seconds | sek sekunden | seg segundos | secondes | seconden | sekund* | с сек секунд*',
  minutes:
    'min mins minute minutes | minuten | minutos | mn | minut minuty | мин минут*',
  hours:
    'h hr hrs hour hours | std stunde stunden | hora horas | heure heures | u uur | godz godzin* | ч час*',
};
export type WrittenUnit = keyof typeof UNIT_WORDS;
export const unitWord = vocabulary(UNIT_WORDS);

export const suitWord = vocabulary({
  without:
    'none no | kein keiner ohne | ninguno sin | aucun aucune sans | geen | brak bez | нет без',
  swimwear:
    'skin lycra rash rashguard swimsuit shorts boardshorts bikini | badehose | bañador | maillot | zwembroek | kąpielówki | плавки',
  shorty:
    'shorty shortie short spring | kurz kurzer | corto | courte | kort | krótk* | шорти коротк*',
  semidry: 'semi | halb | half | pół | полу',
  drysuit:
    'dry trilam trilaminate | trocken trocki | seco | étanche sèche | droog | such* | сух*',
  full: 'wet full long steamer | nass neopren* lang | húmedo largo | humide intégrale | nat | mokr* pianka dług* | мокр* гидрокостюм',
  accessory:
    'boot* hood glove* vest sock* | haube kopfhaube handschuhe füßlinge weste eisweste | capucha guantes escarpines | cagoule gants chaussons | kap handschoenen | kaptur rękawice buty | шлем перчатки боты',
  filler:
    'suit exposure guard mm mil | anzug tauchanzug | traje | combinaison combi | pak | skafander | костюм мм',
});

export const tankWord = vocabulary({
  aluminium:
    'al alu alum aluminium aluminum | aluminio | aluminiow* | алюмини* алюминиевый',
  steel:
    'steel st hp lp | stahl | acero | acier | staal | stal stalow* | сталь стальной',
  twin: 'd twin twins twinset double doubles | doppel | doble | bi | dubbel | спарка',
  filler:
    'x single tank cylinder | flasche mono | botella | bloc | fles | butla | баллон',
});

export const gasWord = vocabulary({
  air: 'air | luft pressluft druckluft | aire | lucht perslucht | powietrze | воздух',
  nitrox: 'nitrox ean eanx nx enriched | нитрокс найтрокс',
  filler: 'oxygen trimix tx tmx | тримикс',
});

export const waterWord = vocabulary({
  salt: 'salt salty sea ocean | salz meer | salada mar | salée mer | zout zee | słon* morze morska | солён* морская море',
  fresh:
    'fresh sweet lake quarry river pool | süß suess | dulce lago | douce lac carrière | zoet | słodk* jezioro | пресн* озеро',
  filler: 'water | wasser | agua de | eau | woda | вода',
});

const DEGREE_WORDS =
  'too very a bit slightly | zu sehr etwas | muy demasiado | trop très | te erg | za bardzo | слишком очень';
const FINE_WORDS =
  'ok okay good fine right correct perfect comfortable | gut passend angenehm | bien correcto | bon | goed prima | dobrze | нормально хорошо';

export const comfortWord = vocabulary({
  cold: 'cold chilly freezing | kalt | frío | froid | koud | zimno | холодно',
  ok: FINE_WORDS,
  warm: 'warm hot | heiß | calor | chaud | heet | ciepło gorąco | тепло жарко',
  filler: DEGREE_WORDS,
});

export const leadFeelWord = vocabulary({
  light: 'light | leicht | ligero | léger | licht | lekko | легко мало',
  right: FINE_WORDS,
  heavy: 'heavy | schwer | pesado | lourd | zwaar | ciężko | тяжело много',
  filler: DEGREE_WORDS,
});

/** The cells of a "Units" or an "Imperial Units" column. */
export const unitSystemWord = vocabulary({
  metric:
    'metric false no | metrisch falsch | métrico falso | métrique faux | onwaar | metryczne fałsz | метрические ложь',
  imperial:
    'imperial true yes | wahr | verdadero | vrai | imperiaal waar | imperialne prawda | имперские истина',
});

export const divingWord = vocabulary({
  diving:
    'dive dives diving scuba | tauchen tauchgang gerätetauchen | buceo inmersión | plongée | duik duiken | nurkowanie | погружение дайвинг',
});

export const footerWord = vocabulary({
  footer:
    'total totals sum subtotal average avg | summe gesamt durchschnitt | suma promedio | totaux moyenne | totaal gemiddelde | razem średnia | итого всего среднее',
});

/** A whole cell that says "not recorded". */
export const NOT_RECORDED =
  /^(?:[-–—?/.\s]*|#?n[/.]a\.?|na|nan|null|nil|undefined|unknown|[[(<]none[\])>]|k\. ?a\.|unbekannt|n\/d|desconocido|inconnu|n\.v\.t\.?|onbekend|b\/d|н\/д|--:--(?::--)?)$/i;

/** A whole cell that says "as above". */
export const DITTO =
  /^(?:-? ?["“”„〃] ?-?|-\/\/-|ditto|dito|[ií]dem|j\.?w\.|то же)$/i;
