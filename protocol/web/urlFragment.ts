function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}

/** Tells whether following `linkUrl` only scrolls the page at `pageUrl`. */
export function isLinkWithinPage(linkUrl: string, pageUrl: string): boolean {
  return linkUrl.includes('#') && removeFragment(linkUrl) === removeFragment(pageUrl);
}
