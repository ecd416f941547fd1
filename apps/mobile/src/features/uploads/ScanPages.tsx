import type { ReactNode } from 'react'
import { Image, StyleSheet } from 'react-native'
import { RADIUS } from '../../theme/tokens'
import { Card, IconButton, Row } from '../../ui'

export function ScanPages({
  pages,
  onChange,
}: {
  pages: string[]
  onChange: (pages: string[]) => void
}): ReactNode {
  function movePage(fromIndex: number, toIndex: number): void {
    const reordered = [...pages]
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1))
    onChange(reordered)
  }

  return (
    <Card>
      {pages.map((uri, index) => (
        <Row
          key={uri}
          title={`Page ${index + 1}`}
          leading={<Image aria-hidden source={{ uri }} style={styles.thumbnail} />}
          trailingControl={
            <>
              <IconButton
                icon="up"
                label={`Move page ${index + 1} up`}
                disabled={index === 0}
                onPress={() => movePage(index, index - 1)}
              />
              <IconButton
                icon="down"
                label={`Move page ${index + 1} down`}
                disabled={index === pages.length - 1}
                onPress={() => movePage(index, index + 1)}
              />
              <IconButton
                icon="trash"
                label={`Remove page ${index + 1}`}
                onPress={() => onChange(pages.filter((page) => page !== uri))}
              />
            </>
          }
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  thumbnail: { width: 54, height: 70, borderRadius: RADIUS.tile },
})
