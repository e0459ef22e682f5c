"""Trains the tooth detector and the mark classifier, and exports both to ONNX."""
