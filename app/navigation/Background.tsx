import type { ReactElement } from 'react';
import { useFreshMe } from '../api/account';
import { useCatalogue } from '../api/catalogue';
import AlertDriver from '../components/alerts/AlertDriver';
import SyncDriver from '../components/report/SyncDriver';

/** What runs for as long as someone is signed in, whichever screen is open. */
export default function Background(): ReactElement {
  useFreshMe();
  useCatalogue();
  return (
    <>
      <SyncDriver />
      <AlertDriver />
    </>
  );
}
