/* react-native-web ignores a switch's thumbColor while it is on, and uses its own teal. */
[role='switch'] [style*='rgb(0, 150, 136)'] {
  background-color: white !important;
}
