@import "@fontsource/roboto/400.css";
@import "@fontsource/roboto/500.css";
@import "@fontsource/roboto/700.css";

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  font-family: Roboto, sans-serif;
}

#root {
  position: fixed;
  top: 0;
  width: 100%;
  display: flex;
  flex-direction: column;
  height: 100%;
}

.splash {
  display: grid;
  justify-items: center;
  gap: 16px;
  margin: auto;
}

.splash img {
  border-radius: 16px;
}
