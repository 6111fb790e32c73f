<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #64748b;
        user-select: none;
      }
      #root {
        position: relative;
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
        field-sizing: content;
      }
      @media (min-width: 600px) and (min-height: 900px) {
        body {
          display: grid;
          align-items: center;
        }
        #root {
          width: 390px;
          height: 844px;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A browser ends a mouse drag with a click, which would open the row under a swipe.
      const MAX_CLICK_DISTANCE = 10;
      let pointerDownX = 0;
      addEventListener('pointerdown', event => (pointerDownX = event.clientX), true);
      addEventListener(
        'click',
        event => {
          if (event.detail > 0 && Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE) {
            event.stopPropagation();
          }
        },
        true,
      );
    </script>
  </body>
</html>
