"""Command that builds the corpus directory."""

import json
from pathlib import Path

import click
from PIL import Image

from training.corpus import MANIFEST_NAME
from training.preparation.fonts import copy_catalog_fonts, copy_multiscript_fonts
from training.preparation.words import read_english_words, read_words_by_script

FONT_SUFFIXES = (".ttf", ".otf", ".ttc", ".woff2")
TEXTURE_SIZE_PX = (800, 800)
EXISTING_PATH = click.Path(exists=True, path_type=Path)


@click.command()
@click.argument("output_directory", type=click.Path(path_type=Path))
@click.option("--google-fonts", type=EXISTING_PATH, required=True, help="A google/fonts checkout.")
@click.option("--other-fonts", type=EXISTING_PATH, multiple=True, help="Fonts for other scripts.")
@click.option("--photographs", type=EXISTING_PATH, multiple=True, help="JPEG files without text.")
@click.option("--word-list", type=EXISTING_PATH, default="/usr/share/dict/american-english")
@click.option("--locales", type=EXISTING_PATH, default="/usr/share/locale")
def main(
    output_directory: Path,
    google_fonts: Path,
    other_fonts: tuple[Path, ...],
    photographs: tuple[Path, ...],
    word_list: Path,
    locales: Path,
) -> None:
    """Collect fonts, words and textures into OUTPUT_DIRECTORY."""
    output_directory.mkdir(parents=True, exist_ok=True)
    words_by_script = read_words_by_script(locales)
    font_paths = find_files(other_fonts, FONT_SUFFIXES)
    manifest = {
        "fonts": copy_catalog_fonts(google_fonts, output_directory),
        "fonts_by_script": copy_multiscript_fonts(font_paths, words_by_script, output_directory),
        "english_words": read_english_words(word_list),
        "words_by_script": words_by_script,
        "textures": copy_textures(find_files(photographs, (".jpg",)), output_directory),
    }
    manifest_text = json.dumps(manifest, ensure_ascii=False)
    (output_directory / MANIFEST_NAME).write_text(manifest_text, encoding="utf-8")


def find_files(directories: tuple[Path, ...], suffixes: tuple[str, ...]) -> list[Path]:
    paths = (path for directory in directories for path in directory.rglob("*"))
    return sorted(path for path in paths if path.suffix in suffixes and not path.is_symlink())


def copy_textures(paths: list[Path], output_directory: Path) -> list[str]:
    file_names = [f"texture-{index}.jpg" for index in range(len(paths))]
    for path, file_name in zip(paths, file_names, strict=True):
        image = Image.open(path)
        image.thumbnail(TEXTURE_SIZE_PX)
        image.convert("RGB").save(output_directory / file_name, quality=82)
    return file_names


if __name__ == "__main__":
    main()
