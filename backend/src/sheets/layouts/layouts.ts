import {
  AllotmentInputDto,
  DepartureEditDto,
  LegInputDto,
  type SheetName,
} from '@travel-booking/contract';
import {
  dateCell,
  flagCell,
  modeCell,
  numberCell,
  stopsCell,
  textCell,
  timeCell,
  weekdaysCell,
  yenCell,
} from './cell-kinds';
import {
  columnsOf,
  infoColumn,
  VERSION,
  type Column,
  type Layout,
} from './layout';

const departure = columnsOf(DepartureEditDto);
const allotment = columnsOf(AllotmentInputDto);
const leg = columnsOf(LegInputDto);

const KEEPS = { blank: 'keeps' } as const;
const CLEARS = { blank: { value: null } };
const WIDE = { width: 24 };
const BY_DAY = { key: ['code', 'date'], label: ['code', 'date'] };

/** Products and plans have codes of the same form as a leg's. */
function code(en: string, ja: string): Column {
  return leg('code', en, ja, textCell, { aliases: ['コード'] });
}

function name(en: string, ja: string): Column {
  return infoColumn('name', en, ja, textCell, { width: 48 });
}

const TAKEN = infoColumn(
  'taken',
  'Held and sold',
  '販売済み・仮押さえ',
  numberCell,
);

const departures: Layout = {
  title: { en: 'Departures', ja: '出発日' },
  ...BY_DAY,
  columns: [
    code('Product code', '商品コード'),
    name('Product', '商品名'),
    departure('date', 'Date', '出発日', dateCell, {
      aliases: ['Departure date', '日付'],
    }),
    departure('pricePerAdult', 'Adult price', '大人料金', yenCell, {
      aliases: ['おとな料金', '大人代金'],
    }),
    departure('pricePerChild', 'Child price', '子ども料金', yenCell, {
      aliases: ['こども料金', '子供料金', '小人料金', '子ども代金'],
    }),
    departure('seatsTotal', 'Seats', '席数', numberCell, {
      aliases: ['座席数'],
    }),
    departure('stopped', 'Off sale', '販売停止', flagCell, KEEPS),
    TAKEN,
    VERSION,
  ],
};

const legAllotments: Layout = {
  title: { en: 'Seat allotments', ja: '座席在庫' },
  ...BY_DAY,
  columns: [
    code('Service code', '便コード'),
    name('Service', '便'),
    allotment('date', 'Date', '運行日', dateCell, { aliases: ['日付'] }),
    allotment('total', 'Seats', '席数', numberCell, { aliases: ['座席数'] }),
    TAKEN,
    VERSION,
  ],
};

const roomAllotments: Layout = {
  title: { en: 'Room allotments', ja: '客室在庫' },
  ...BY_DAY,
  columns: [
    code('Plan code', 'プランコード'),
    name('Plan', 'プラン名'),
    allotment('date', 'Date', '宿泊日', dateCell, {
      aliases: ['Night', '日付'],
    }),
    allotment('total', 'Rooms', '室数', numberCell, { aliases: ['部屋数'] }),
    TAKEN,
    VERSION,
  ],
};

type Twinned =
  'carrier' | 'serviceNumber' | 'travelClass' | 'fromName' | 'toName';

function twins(field: Twinned, en: string, ja: string): Column[] {
  return [
    leg(field, en, ja, textCell, WIDE),
    leg(`${field}Ja`, `${en} in Japanese`, `${ja}（日本語）`, textCell, {
      ...WIDE,
      ...CLEARS,
    }),
  ];
}

const legs: Layout = {
  title: { en: 'Trains and flights', ja: '列車・航空便' },
  key: ['code'],
  label: ['code', 'serviceNumber'],
  columns: [
    { ...code('Service code', '便コード'), ...KEEPS },
    leg('mode', 'Type', '種別', modeCell),
    ...twins('carrier', 'Carrier', '運行会社'),
    leg('carrierCode', 'Airline code', '航空会社コード', textCell, CLEARS),
    ...twins('serviceNumber', 'Service number', '便名'),
    ...twins('travelClass', 'Class', 'クラス'),
    ...twins('fromName', 'From', '出発地'),
    leg('fromAirport', 'From airport', '出発空港コード', textCell, CLEARS),
    leg('fromTerminal', 'From terminal', '出発ターミナル', textCell, CLEARS),
    leg('fromZone', 'From time zone', '出発地の時間帯', textCell, KEEPS),
    leg('departureTime', 'Departure time', '出発時刻', timeCell),
    ...twins('toName', 'To', '到着地'),
    leg('toAirport', 'To airport', '到着空港コード', textCell, CLEARS),
    leg('toTerminal', 'To terminal', '到着ターミナル', textCell, CLEARS),
    leg('toZone', 'To time zone', '到着地の時間帯', textCell, KEEPS),
    leg('arrivalTime', 'Arrival time', '到着時刻', timeCell),
    leg(
      'arrivalDayOffset',
      'Arrives days later',
      '到着日のずれ',
      numberCell,
      KEEPS,
    ),
    leg('stops', 'Stops', '途中の停車駅', stopsCell, {
      ...WIDE,
      blank: { value: [] },
    }),
    leg('firstDate', 'First date', '運行開始日', dateCell, CLEARS),
    leg('lastDate', 'Last date', '運行終了日', dateCell, CLEARS),
    leg('weekdays', 'Runs on', '運行曜日', weekdaysCell, KEEPS),
    leg('hasAllotment', 'Has allotment', '在庫管理', flagCell, KEEPS),
    leg('checkInUrl', 'Check-in link', 'チェックインURL', textCell, CLEARS),
    VERSION,
  ],
};

export const LAYOUTS: Record<SheetName, Layout> = {
  departures,
  legs,
  'leg-allotments': legAllotments,
  'room-allotments': roomAllotments,
};
