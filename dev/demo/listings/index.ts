import { createListing, type ListingInput, updateListing } from '@/api/generated';

import type { DemoAccountName } from '../accounts';
import type { DemoContext } from '../context';
import { uploadIllustration } from '../photos';
import { coastRentals } from './coastRentals';
import { drawIllustrations, type IllustrationSet } from './illustrations';
import { montevideoRentals } from './montevideoRentals';
import { saleListings } from './sales';

export interface DemoListing extends ListingInput {
  owner: DemoAccountName;
  hoursAgo: number;
  photos: IllustrationSet;
}

async function loadListing(context: DemoContext, listing: DemoListing): Promise<void> {
  const { owner, hoursAgo, photos, status, ...input } = listing;
  const account = context.accounts[owner];
  const photoKeys: string[] = [];
  for (const svg of drawIllustrations(photos)) {
    photoKeys.push(await uploadIllustration(account, svg));
  }
  const { client } = account;
  const contact = { contactPhone: '099 000 000', contactEmail: `${owner}.homes@example.com` };
  const { data } = await createListing({ client, body: { ...contact, ...input, photoKeys } });
  if (status) {
    await updateListing({ client, path: { id: data.id }, body: { status } });
  }
  await context.server.fixtures.backdatePost('listings', data.id, hoursAgo);
}

export async function loadListings(context: DemoContext): Promise<void> {
  const listings: DemoListing[] = [
    ...montevideoRentals.map(
      (item) => ({ dealType: 'rent', city: 'montevideo', ...item }) as const,
    ),
    ...coastRentals.map((item) => ({ dealType: 'rent', ...item }) as const),
    ...saleListings.map((item) => ({ dealType: 'sale', currency: 'USD', ...item }) as const),
  ];
  await Promise.all(listings.map((listing) => loadListing(context, listing)));
}
