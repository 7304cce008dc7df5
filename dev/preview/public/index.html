<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Studshelf preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* A phone draws no scroll bar track, and no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      /* react-native-safe-area-context reads the insets from this element's padding. */
      .phone-insets > div[style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }

      /* Roboto is the first family of react-native-web's system font that applies on Linux. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Inter-Regular');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        src: local('Inter-Medium');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Inter-SemiBold');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        src: local('Inter-Bold');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 800;
        src: local('Inter-ExtraBold');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 900;
        src: local('Inter-Black');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
