import {type DestinationId, GUIDE} from '../../models/assistant/guide';
import {fold} from '../../models/text';

/** Model-written spellings besides the id, in the app's languages. `*` stands for any ending. */
const SPELLINGS: Record<DestinationId, string> = {
  azores: 'azor*, acores, азор*',
  bahamas: 'baham*, багам*',
  bali: 'tulamben, бали',
  belize: 'belice, белиз, белизе, белиза',
  bonaire: 'бонэйр*, бонайр*, бонейр*',
  'brother-islands': 'brothers, бразерс*',
  cenotes: 'cenot*, сенот*',
  chuuk: 'truk, чуук*, трук',
  'cocos-island':
    'isla del coco, ile cocos, kokosinsel, cocoseiland, wyspa kokosowa, wyspie kokosowej, кокос',
  cozumel: 'cozumel*, косумел*, козумел*',
  dahab: 'dahab*, дахаб*',
  fakarava: 'fakara*, факарав*',
  fiji: 'fidschi, fidji, fiyi, fidzi, фиджи',
  galapagos: 'galapagos*, галапагос*',
  'grand-cayman': 'cayman, gran caiman, kaaiman*, kajman*, кайман*',
  'great-barrier-reef':
    'gran barrera, grande barriere, wielka rafa, wielkiej rafie, большой барьерный, большом барьерном',
  'key-largo': 'ки ларго',
  'koh-tao': 'ko tao, ко тао',
  komodo: 'комодо',
  kona: 'кона, коне',
  lanzarote: 'лансароте, ланзароте',
  lembeh: 'лембе*',
  madeira: 'madere, maderze, мадейр*',
  malapascua: 'malapascu*, малапаску*',
  maldives: 'maldiv*, malediv*, malediw*, мальдив*',
  malta: 'malte, malcie, malty, мальт*',
  'marsa-alam': 'марса алам*',
  medes: 'medas, медес, медас',
  moalboal: 'моалбоал*',
  palau: 'palaos, палау',
  'raja-ampat': 'раджа ампат*',
  roatan: 'roatan*, роатан*',
  'scapa-flow': 'скапа флоу',
  'sharm-el-sheikh': 'sharm, scharm, charm el, szarm, шарм эль, шарм эш',
  silfra: 'silfr*, сильфр*, силфр*',
  similan: 'similan*, симилан*',
  sipadan: 'sipadan*, сипадан*',
  socorro: 'revillagigedo, сокорро',
  tofo: 'тофо',
  zanzibar: 'zanzibar*, sansibar, занзибар*',
};

/** Folded words, each with a space on both sides. */
export function spacedWords(text: string): string {
  return ` ${
    fold(text)
      .match(/\p{L}+/gu)
      ?.join(' ') ?? ''
  } `;
}

const SEARCHES = GUIDE.map(({id}) => ({
  id,
  pattern: new RegExp(
    [id, ...SPELLINGS[id].split(', ')]
      .map(name =>
        name.endsWith('*') ? spacedWords(name).trimEnd() : spacedWords(name),
      )
      .join('|'),
  ),
}));

/** The destinations that a text names or tags, in the order in which it does. */
export function destinationsNamedIn(text: string): DestinationId[] {
  const words = spacedWords(text);
  return SEARCHES.map(({id, pattern}) => ({
    id,
    position: words.search(pattern),
  }))
    .filter(({position}) => position >= 0)
    .sort((a, b) => a.position - b.position)
    .map(({id}) => id);
}
