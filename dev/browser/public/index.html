<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stampwell</title>
    <style>
      html {
        color-scheme: light dark;
        height: 100%;
      }
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: light-dark(#f8f9fa, #121212);
      }
      #root {
        display: flex;
        height: 100%;
      }
      #panel {
        display: none;
      }

      @media (min-width: 900px) {
        html {
          display: flex;
          align-items: center;
          background: light-dark(#e6eaef, #050607);
        }
        /* Dialogs are fixed children of the body, and its transform keeps them inside it. */
        body {
          width: 390px;
          height: min(844px, 100% - 48px);
          margin-left: calc(50% - 405px);
          border-radius: 20px;
          box-shadow:
            0 0 0 10px light-dark(#1c2127, #3a4048),
            0 16px 48px #0005;
          transform: translateZ(0);
        }
        body > div > div {
          clip-path: inset(0 round 20px);
        }
        #panel {
          display: block;
          position: absolute;
          inset: 0 auto 0 440px;
          width: 370px;
          overflow-y: auto;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" lang="en" aria-label="Development panel"></aside>
  </body>
</html>
