@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  height: 100dvh;
}
