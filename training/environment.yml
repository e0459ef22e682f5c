name: toothnote-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - torchvision=0.25
  - onnx=1.21
  - onnxscript=0.5
  - numpy=2.5
  - py-opencv=4.13=headless*
  - scikit-image=0.26
  - mypy
  - ruff
