import type { Page } from '@playwright/test';

/** Replaces each key of `replacements` with its value, in every JSON response that matches `urlGlob`. */
export async function replaceInResponses(
  page: Page,
  urlGlob: string,
  replacements: Record<string, string>,
): Promise<void> {
  await page.route(urlGlob, async (route) => {
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });

    let body = await response.text();
    for (const [text, replacement] of Object.entries(replacements)) {
      body = body.replaceAll(text, replacement);
    }
    await route.fulfill({ response, body });
  });
}
