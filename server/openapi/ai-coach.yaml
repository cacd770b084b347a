paths:
  chat: {}

  chatTurn: {}
