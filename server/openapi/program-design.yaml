paths:
  programDesign: {}

  programs: {}
