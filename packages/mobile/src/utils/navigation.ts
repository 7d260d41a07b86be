import { router } from 'expo-router';

/** A screen opened by a link may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openTab(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openEvent(eventId: string): void {
  router.push(`/events/${eventId}`);
}

export function openMatch(matchId: string): void {
  router.push(`/matches/${matchId}`);
}

export function openPlayer(playerId: string): void {
  router.push(`/players/${playerId}`);
}
