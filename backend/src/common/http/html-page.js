import escapeHtml from 'escape-html';

const STYLE = `
  :root { color-scheme: dark light; }
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; background: #0a0a0a; color: #fff; }
  main { max-width: 26rem; margin: 0 auto; padding: 3rem 1.5rem; overflow-wrap: anywhere; }
  h1 { font-size: 1.6rem; line-height: 1.25; }
  p { color: #9ca3af; }
  button { width: 100%; min-height: 52px; margin-top: 1rem; border: 0; border-radius: 12px;
    font: inherit; font-weight: 700; background: #4f46e5; color: #fff; cursor: pointer; }
  @media (prefers-color-scheme: light) {
    body { background: #f5f7fb; color: #111827; }
    p { color: #4b5563; }
  }`;

/** A small page that opens outside the app. `button` posts back to the same address. */
export const htmlPage = ({ title, paragraphs, button }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="same-origin">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main>
  <h1>${escapeHtml(title)}</h1>
  ${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('')}
  ${button ? `<form method="post"><button>${escapeHtml(button)}</button></form>` : ''}
</main>
</html>`;
