import Bitcoin from 'lucide-react-native/icons/bitcoin';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Droplet from 'lucide-react-native/icons/droplet';
import Euro from 'lucide-react-native/icons/euro';
import Info from 'lucide-react-native/icons/info';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { DocumentScreen, type DocumentSection } from './DocumentScreen';

const SECTIONS: DocumentSection[] = [
  {
    heading: 'Real weekly history',
    rows: [
      {
        icon: Euro,
        title: 'EUR/USD',
        text: 'Federal Reserve H.10 exchange rates, via FRED (series DEXUSEU). Public domain.',
      },
      {
        icon: Droplet,
        title: 'WTI crude oil',
        text: 'US Energy Information Administration spot prices, via FRED (series DCOILWTICO). Public domain.',
      },
      {
        icon: Info,
        title: 'Why the wicks are short',
        text: 'Both series have one price a day. A week’s high and low are daily closes, so its wicks are shorter than on an intraday chart.',
      },
    ],
  },
  {
    heading: 'Simulated markets',
    rows: [
      {
        icon: ChartCandlestick,
        title: 'Indexes and gold',
        text: 'Fitted to the volatility, gaps and candle shapes of Nasdaq-100, S&P 500 and gold futures and an S&P 500 ETF. The app holds only the fitted figures, not their prices.',
      },
      {
        icon: Bitcoin,
        title: 'Bitcoin',
        text: 'Fitted to Bitstamp BTC/USD prices from ff137/bitstamp-btcusd-minute-data (CC BY-SA 4.0 and CC BY 4.0), which builds on Zielak’s Bitcoin Historical Data.',
      },
    ],
  },
  {
    heading: 'Type and icons',
    rows: [
      {
        icon: Type,
        title: 'Inter',
        text: 'By the Inter Project Authors, under the SIL Open Font License 1.1.',
      },
      {
        icon: Shapes,
        title: 'Lucide',
        text: 'By Lucide Icons and Contributors, under the ISC License.',
      },
    ],
  },
];

export function CreditsScreen(): ReactElement {
  return (
    <DocumentScreen
      title="Data and credits"
      summary="Where Wickcall’s prices come from. None of these sources endorses the app."
      sections={SECTIONS}
    />
  );
}
