<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f1f5f9; color: #0f172a; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 0 16px; color: #047857; font-size: 22px; font-weight: 800; letter-spacing: 1px">FANFARE</p>
      <div style="padding: 24px; border: 1px solid #e2e8f0; border-radius: 16px; background: #ffffff">
        <p style="margin: 0">{{ introduction }}</p>
        <p style="margin: 16px 0; padding: 20px 16px; border-radius: 12px; background: #047857; color: #ffffff; font-size: 28px; font-weight: 700; line-height: 34px; text-align: center">{{ highlight }}</p>
        <p style="margin: 0">{{ instructions }}</p>
      </div>
      <p style="margin: 16px 0 0; color: #55657b; font-size: 13px">{{ footer }}</p>
    </div>
  </body>
</html>
