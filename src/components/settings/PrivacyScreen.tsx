import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { DocumentScreen, type DocumentSection } from './DocumentScreen';

const SECTIONS: DocumentSection[] = [
  {
    heading: 'What stays on this device',
    rows: [
      {
        icon: Smartphone,
        title: 'Your calls and settings',
        text: 'Your calls, candle sets, settings, free-call count and unlock status are saved in the app’s private storage.',
      },
      {
        icon: FileText,
        title: 'Files you import',
        text: 'Wickcall reads only the files you pick. It keeps their names and candles, and never uploads them.',
      },
      {
        icon: CloudOff,
        title: 'No backups or syncing',
        text: 'Your data is left out of device backups and isn’t copied to your other devices.',
      },
    ],
  },
  {
    heading: 'What leaves it',
    rows: [
      {
        icon: CreditCard,
        title: 'Store requests',
        text: 'Wickcall asks the App Store or Google Play for the price, to make a purchase, and whether your store account owns the unlock. Apple or Google handles this under its own privacy policy. Wickcall never sees your name or payment details, and makes no other network requests.',
      },
      {
        icon: Share,
        title: 'Exports you choose to share',
        text: 'If you export your calls, the file goes only where you send it.',
      },
    ],
  },
  {
    heading: 'Your control',
    rows: [
      {
        icon: Trash,
        title: 'Deleting your data',
        text: 'Reset your score on the Score tab, or delete a file from Your files. Deleting the app removes everything it saved. Your purchase stays with your store account.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <DocumentScreen
      title="Privacy policy"
      summary="Wickcall collects no personal data. It has no account, ads, analytics or tracking."
      sections={SECTIONS}
    />
  );
}
