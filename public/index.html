<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
      :where(input, textarea, iframe) {
        outline-offset: 0;
      }
      [data-part='pane'],
      [data-part='sheet'] {
        outline: none;
      }
      @media (hover: hover) {
        :is(button, a, [role='radio'], [role='checkbox'], [role='switch']):not(
            [aria-disabled='true']
          ):hover::after {
          content: '';
          position: absolute;
          inset: 0;
          border-radius: inherit;
          background: rgb(128 140 160 / 13%);
          pointer-events: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para usar Lacre. Turn on JavaScript to use Lacre.</noscript>
    <div id="root"></div>
  </body>
</html>
