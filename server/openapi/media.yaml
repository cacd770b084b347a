paths:
  media: {}

  photo: {}
