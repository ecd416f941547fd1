import { type ReactNode, useState } from 'react'
import { FormTextField, IconButton } from '../../ui'

interface PasswordFieldProps {
  label: string
  hint?: string
  autoComplete: 'current-password' | 'new-password'
}

export function PasswordField(props: PasswordFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FormTextField
      {...props}
      name="password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'hide' : 'show'}
          label={isVisible ? 'Hide typing' : 'Show typing'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  )
}
