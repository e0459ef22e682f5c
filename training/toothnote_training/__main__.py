"""Trains both models on photo_directory and writes their ONNX files."""

import argparse
from pathlib import Path

from .recipe import train_models

MODEL_DIRECTORY = Path(__file__).parents[2] / "server" / "models"

parser = argparse.ArgumentParser(prog="python -m toothnote_training", description=__doc__)
parser.add_argument("photo_directory", type=Path)
parser.add_argument("--checkpoint-directory", type=Path, default=Path("checkpoints"))
parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
arguments = parser.parse_args()
arguments.checkpoint_directory.mkdir(parents=True, exist_ok=True)
arguments.output_directory.mkdir(parents=True, exist_ok=True)
train_models(arguments.photo_directory, arguments.checkpoint_directory, arguments.output_directory)
