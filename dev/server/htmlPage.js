import escapeHtml from 'escape-html';

const STYLE = `
  body { margin: 0; background: #f7f6fa; color: #333; font: 15px system-ui, sans-serif; }
  main { max-width: 420px; margin: 0 auto; padding: 28px 20px; }
  h1 { color: #2f276a; font-size: 24px; margin: 0 0 8px; }
  button, input { box-sizing: border-box; width: 100%; min-height: 49px; margin-top: 10px;
    padding: 10px 18px; border: 0; border-radius: 25px; font: inherit; font-size: 16px; }
  input { background: #e8e8ee; }
  label { display: block; margin-top: 28px; font-weight: 600; }
  button { background: #512da8; color: #fff; font-weight: 600; cursor: pointer; }
  button.card { background: #fff; color: #222; border-radius: 16px; text-align: left;
    box-shadow: 0 2px 8px #00000014; }
  small { display: block; color: #666; font-weight: 400; }`;

/** The frame of the pages that stand in for an outside service. `bodyHtml` is already escaped. */
export function renderHtmlPage(title, bodyHtml) {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${escapeHtml(title)}</title>
      <link rel="icon" href="data:,">
      <style>${STYLE}</style>
      <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
    </html>`;
}
