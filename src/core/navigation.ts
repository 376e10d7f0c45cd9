import { router, type Href } from 'expo-router';

/** A screen opened by its link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** In two steps: in one, a browser's history would lose the tab that we came from. */
export function returnToTab(tab: Href): void {
  if (!router.canDismiss()) return router.replace(tab);
  router.dismissAll();
  setTimeout(() => router.navigate(tab));
}
